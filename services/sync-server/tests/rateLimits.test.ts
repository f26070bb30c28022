import { millisecondsInMinute } from "date-fns/constants";
import { describe, expect, it } from "vitest";

import { MAX_LIVE_RECORD_COUNT, MAX_PULL_RECORD_COUNT, MAX_PUSH_RECORD_COUNT } from "../../../src/core/syncProtocol";
import { createSyncClient } from "../../../src/network/syncClient";
import { generateCredentials } from "../../../test/server/testApi";
import { parseServerConfig } from "../src/config";
import { setUpTestDatabase, startTestServer } from "../../../test/server/testServer";

const database = setUpTestDatabase();

describe("failed sign-ins for one username", () => {
  async function failSignIns(attemptCount: number) {
    const server = await startTestServer({ DATABASE_URL: database.url });
    const account = await server.createAccount();
    const signIn = async (password: string, instance = server) =>
      (await instance.sendRequest("POST /auth/session", { username: account.username, password })).status;
    const statuses = await Promise.all(Array.from({ length: attemptCount }, () => signIn("wrong")));
    return { server, account, signIn, statuses };
  }

  it("are limited to 10, even in parallel", async () => {
    const { statuses } = await failSignIns(12);

    expect(statuses.sort()).toEqual([...Array(10).fill(401), 429, 429]);
  });

  it("block the correct password and report when to retry", async () => {
    const { server, account } = await failSignIns(10);
    server.advanceTime(5 * millisecondsInMinute);

    const result = await createSyncClient(fetch, server.url).signIn(account);

    expect(result).toEqual({ ok: false, error: { kind: "rateLimited", retryAfterMs: 10 * millisecondsInMinute } });
  });

  it("block sign-in through another instance", async () => {
    const { account, signIn } = await failSignIns(10);
    const otherServer = await startTestServer({ DATABASE_URL: database.url });

    expect(await signIn(account.password, otherServer)).toBe(429);
  });

  it("expire after 15 minutes", async () => {
    const { server, account, signIn } = await failSignIns(10);

    server.advanceTime(15 * millisecondsInMinute);

    expect(await signIn(account.password)).toBe(200);
  });

  it("are cleared by a successful sign-in", async () => {
    const { account, signIn } = await failSignIns(9);

    await signIn(account.password);

    expect(await signIn("wrong")).toBe(401);
  });

  it("are cleared by a password reset", async () => {
    const { server, account, signIn } = await failSignIns(10);
    const { username, recoveryCode } = account;

    await server.sendRequest("POST /auth/password-reset", { username, recoveryCode, newPassword: "a new password" });

    expect(await signIn("a new password")).toBe(200);
  });

  it("do not block a password change on a signed-in device", async () => {
    const { account } = await failSignIns(10);

    const response = await account.sendRequest("PUT /auth/password", {
      currentPassword: account.password,
      newPassword: "a new password",
    });

    expect(response.status).toBe(204);
  });
});

describe("limits by address", () => {
  it("counts all account routes and usernames together", async () => {
    const server = await startTestServer({ DATABASE_URL: database.url, AUTH_RATE_LIMIT_PER_MINUTE: "2" });
    await server.createAccount();
    await server.sendRequest("POST /auth/session", generateCredentials());

    const response = await server.sendRequest("POST /auth/session", generateCredentials());

    expect(response).toEqual({
      status: 429,
      body: { code: "rateLimited", message: "Exceeded the limit of 2 requests per minute" },
    });
  });

  it("counts sync requests separately from account requests", async () => {
    const server = await startTestServer({ DATABASE_URL: database.url, SYNC_RATE_LIMIT_PER_MINUTE: "1" });
    const { token } = await server.createAccount();
    const client = createSyncClient(fetch, server.url);

    const results = [await client.pushRecords(token, []), await client.pullRecords(token, null)];

    expect(results).toMatchObject([{ ok: true }, { error: { kind: "rateLimited", retryAfterMs: expect.any(Number) } }]);
  });

  it.each([
    ["false", 429],
    ["127.0.0.1", 401],
  ])("with TRUST_PROXY=%s, answers %i to a second forwarded address", async (TRUST_PROXY, expectedStatus) => {
    const server = await startTestServer({ DATABASE_URL: database.url, SYNC_RATE_LIMIT_PER_MINUTE: "1", TRUST_PROXY });
    const pullFrom = (address: string) => fetch(`${server.url}/sync/pull`, { headers: { "x-forwarded-for": address } });
    await pullFrom("192.0.2.1");

    expect((await pullFrom("192.0.2.2")).status).toBe(expectedStatus);
  });

  it("by default allows five first syncs of a full account in one minute", () => {
    const pushCount = MAX_LIVE_RECORD_COUNT / MAX_PUSH_RECORD_COUNT;
    const pullCount = MAX_LIVE_RECORD_COUNT / MAX_PULL_RECORD_COUNT;

    const config = parseServerConfig({ DATABASE_URL: database.url });

    expect(config.SYNC_RATE_LIMIT_PER_MINUTE).toBeGreaterThan(5 * (pushCount + 2 * pullCount));
  });
});

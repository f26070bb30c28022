import { afterEach, describe, expect, it, vi } from "vitest";

import { buildTask, TEST_NOW } from "../../test/builders";
import { createFakeSyncServer, FAKE_SERVER_URL } from "../../test/fakeSyncServer";
import { REQUEST_TIMEOUT_MS } from "./httpRequest";
import { createSyncClient } from "./syncClient";

const credentials = { username: "mika", password: "first password" };
const newPassword = "second password";

function setUpClient() {
  const server = createFakeSyncServer();
  return { server, client: createSyncClient(server.fetch, FAKE_SERVER_URL), ...server.addAccount(credentials) };
}

afterEach(() => void vi.useRealTimers());

describe("endpoints", () => {
  it("creates an account", async () => {
    const { client } = setUpClient();

    const result = await client.createAccount({ ...credentials, username: "kenji" });

    expect(result).toMatchObject({ ok: true, value: { recoveryCode: expect.any(String) } });
  });

  it("signs in", async () => {
    const { client, userId } = setUpClient();

    expect(await client.signIn(credentials)).toEqual({ ok: true, value: { token: expect.any(String), userId } });
  });

  it("signs out", async () => {
    const { client, token } = setUpClient();

    expect(await client.signOut(token)).toEqual({ ok: true, value: null });
  });

  it("changes the password", async () => {
    const { client, token } = setUpClient();

    const result = await client.changePassword(token, { currentPassword: credentials.password, newPassword });

    expect(result).toEqual({ ok: true, value: null });
  });

  it("resets the password", async () => {
    const { client, recoveryCode, userId } = setUpClient();

    const result = await client.resetPassword({ username: "mika", recoveryCode, newPassword });

    expect(result).toMatchObject({ ok: true, value: { userId } });
  });

  it("deletes the account", async () => {
    const { client, token } = setUpClient();

    expect(await client.deleteAccount(token, { password: credentials.password })).toEqual({ ok: true, value: null });
  });

  it("pulls the records that were pushed after the cursor", async () => {
    const { client, token } = setUpClient();
    const tasks = [buildTask(), buildTask()];
    await client.pushRecords(token, tasks);

    const result = await client.pullRecords(token, TEST_NOW);

    expect(result).toMatchObject({ ok: true, value: { records: [tasks[1]] } });
  });
});

describe("failures", () => {
  it.each([
    ["networkError", { kind: "unreachable" }],
    ["serverError", { kind: "serverError" }],
    ["unauthorized", { kind: "unauthorized" }],
    ["rateLimited", { kind: "rateLimited", retryAfterMs: 60_000 }],
    ["htmlResponse", { kind: "invalidResponse" }],
  ] as const)("reports %s as %j", async (fault, error) => {
    const { server, client, token } = setUpClient();
    server.failNextRequest(fault);

    expect(await client.pushRecords(token, [buildTask()])).toEqual({ ok: false, error });
  });

  it("reports a wrong password by its error code, not as a refused token", async () => {
    const { client } = setUpClient();

    const result = await client.signIn({ ...credentials, password: "wrong" });

    expect(result).toMatchObject({ ok: false, error: { kind: "apiError", code: "invalidCredentials" } });
  });

  it("does not accept an HTML page in place of an empty response", async () => {
    const { server, client, token } = setUpClient();
    server.failNextRequest("htmlResponse");

    expect(await client.signOut(token)).toEqual({ ok: false, error: { kind: "invalidResponse" } });
  });

  it("refuses a page that contains an invalid record", async () => {
    const page = { records: [buildTask({ title: "" })], cursor: TEST_NOW, hasMore: false, serverTime: TEST_NOW };
    const client = createSyncClient(async () => Response.json(page), FAKE_SERVER_URL);

    expect(await client.pullRecords("token", null)).toEqual({ ok: false, error: { kind: "invalidResponse" } });
  });

  it("aborts with a timeout when the response body never ends", async () => {
    vi.useFakeTimers();
    const fetch = vi.fn().mockResolvedValue(new Response(new ReadableStream()));

    const result = createSyncClient(fetch, FAKE_SERVER_URL).pullRecords("token", null);
    await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await result).toEqual({ ok: false, error: { kind: "timeout" } });
    expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
  });

  it("clears its timer after a response", async () => {
    vi.useFakeTimers();
    const { client, token } = setUpClient();

    await client.pullRecords(token, null);

    expect(vi.getTimerCount()).toBe(0);
  });
});

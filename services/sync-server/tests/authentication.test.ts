import { millisecondsInDay } from "date-fns/constants";
import { expect, it } from "vitest";

import { buildTask } from "../../../test/builders";
import { setUpTestDatabase, startTestServer } from "../../../test/server/testServer";

const database = setUpTestDatabase();

async function startWithAccount() {
  const server = await startTestServer({ DATABASE_URL: database.url });
  const account = await server.createAccount();
  const selectLastUsedMs = async (): Promise<number> => {
    const sql = "SELECT last_used_at FROM sessions WHERE user_id = $1";
    return (await server.context.pool.query(sql, [account.userId])).rows[0].last_used_at.getTime();
  };
  return { server, account, selectLastUsedMs };
}

it("answers 401, not 400, to a pull with an unknown token and an invalid since", async () => {
  const { server } = await startWithAccount();

  expect((await server.sendRequest("GET /sync/pull?since=yesterday", undefined, "unknown")).status).toBe(401);
});

it("does not record a token's use within a day of the last recorded use", async () => {
  const { server, account, selectLastUsedMs } = await startWithAccount();
  const createdMs = await selectLastUsedMs();
  server.advanceTime(millisecondsInDay - 1);

  await account.pullPage();

  expect(await selectLastUsedMs()).toBe(createdMs);
});

it("records a token's use in a push after a day", async () => {
  const { server, account, selectLastUsedMs } = await startWithAccount();
  const createdMs = await selectLastUsedMs();
  server.advanceTime(millisecondsInDay);

  await account.pushChanges([]);

  expect(await selectLastUsedMs()).toBe(createdMs + millisecondsInDay);
});

it("does not renew an expired token that is used", async () => {
  const { server, account } = await startWithAccount();
  server.advanceTime(180 * millisecondsInDay);
  await account.sendRequest("GET /sync/pull");

  expect((await account.sendRequest("GET /sync/pull")).status).toBe(401);
});

it("returns each account's own records to concurrent pulls", async () => {
  const { server } = await startWithAccount();
  const accounts = await Promise.all(Array.from({ length: 8 }, server.createAccount));
  const tasks = accounts.map(() => buildTask());
  await Promise.all(accounts.map((account, index) => account.pushChanges([tasks[index]])));

  const pulledRecords = await Promise.all(accounts.map((account) => account.pullAllRecords()));

  expect(pulledRecords).toEqual(tasks.map((task) => [task]));
});

import { expect, it } from "vitest";

import { buildTask } from "../../../test/builders";
import { blockRecordWrite, startDatabaseProxy } from "../../../test/server/databaseFaults";
import { setUpTestDatabase, startTestServer } from "../../../test/server/testServer";

const UNAVAILABLE = { status: 503, body: { code: "unavailable", message: expect.any(String) } };

const database = setUpTestDatabase();

async function startServerBehindProxy() {
  const proxy = await startDatabaseProxy(database.url);
  const server = await startTestServer({ DATABASE_URL: proxy.url });
  return { proxy, account: await server.createAccount() };
}

it.each([
  ["GET /health", undefined],
  ["GET /sync/pull", undefined],
  ["POST /sync/push", { changes: [buildTask()] }],
])("answers %s with 503 during an outage and 200 after it", async (route, body) => {
  const { proxy, account } = await startServerBehindProxy();

  proxy.disconnect();
  const outageResponse = await account.sendRequest(route, body);
  proxy.reconnect();
  const recoveredResponse = await account.sendRequest(route, body);

  expect(outageResponse).toEqual(UNAVAILABLE);
  expect(recoveredResponse.status).toBe(200);
});

it("stores nothing from a push that loses its connection inside the transaction", async () => {
  const { proxy, account } = await startServerBehindProxy();
  const blockedTask = buildTask();
  const lock = await blockRecordWrite(database.url, account.userId, blockedTask.id);
  const push = account.sendRequest("POST /sync/push", { changes: [buildTask(), blockedTask] });
  await lock.waitForBlockedQueries(1);

  proxy.disconnect();
  const response = await push;
  proxy.reconnect();
  await lock.release();
  const laterTask = buildTask();
  await account.pushChanges([laterTask]);

  expect(response).toEqual(UNAVAILABLE);
  expect(await account.pullAllRecords()).toEqual([laterTask]);
});

import { expect, it } from "vitest";

import { createSyncClient } from "../src/network/syncClient";
import { buildTask } from "./builders";
import { createFakeSyncServer, FAKE_SERVER_URL } from "./fakeSyncServer";

function setUpServer() {
  const server = createFakeSyncServer();
  const { token } = server.addAccount({ username: "mika", password: "0123456789" });
  return { server, token, client: createSyncClient(server.fetch, FAKE_SERVER_URL), task: buildTask() };
}

it.each([
  ["networkError", false, 0],
  ["serverError", false, 0],
  ["lostResponse", false, 1],
  ["duplicatedRequest", true, 1],
] as const)("with %s, a push has ok=%s and stores %i records", async (fault, ok, recordCount) => {
  const { server, client, token, task } = setUpServer();
  server.failNextRequest(fault);

  expect(await client.pushRecords(token, [task])).toMatchObject({ ok });
  expect(server.getRecords("mika")).toHaveLength(recordCount);
});

it("fails only the next request to the given path", async () => {
  const { server, client, token } = setUpServer();
  server.failNextRequest("serverError", "/sync/pull");

  const results = [
    await client.pushRecords(token, []),
    await client.pullRecords(token, null),
    await client.pullRecords(token, null),
  ];

  expect(results.map((result) => result.ok)).toEqual([true, false, true]);
});

it("keeps the fault of one connection from another", async () => {
  const { server, token } = setUpServer();
  server.setFault("networkError");

  const result = await createSyncClient(server.createConnection().fetch, FAKE_SERVER_URL).pullRecords(token, null);

  expect(result.ok).toBe(true);
});

it.each([
  ["holdNextRequest", 0],
  ["holdNextResponse", 1],
] as const)("%s delays a push with %i records stored", async (methodName, expectedCount) => {
  const { server, client, token, task } = setUpServer();
  const hold = server[methodName]();

  const result = client.pushRecords(token, [task]);
  await hold.received;
  const countWhileHeld = server.getRecords("mika").length;
  hold.release();

  expect(countWhileHeld).toBe(expectedCount);
  expect((await result).ok).toBe(true);
});

it("discards later records when a snapshot is restored", () => {
  const { server, task } = setUpServer();
  server.addRecords("mika", [task]);
  const snapshot = server.createSnapshot();
  server.addRecords("mika", [buildTask()]);

  server.restoreSnapshot(snapshot);

  expect(server.getRecords("mika")).toEqual([task]);
});

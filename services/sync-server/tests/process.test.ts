import { expect, it, vi } from "vitest";

import { buildTask } from "../../../test/builders";
import { blockRecordWrite, connectToDatabase, startDatabaseProxy } from "../../../test/server/databaseFaults";
import { spawnServerProcess, startServerProcess } from "../../../test/server/serverProcess";
import { setUpTestDatabase } from "../../../test/server/testServer";

const database = setUpTestDatabase();

it("exits with a message that names DATABASE_URL when it is not set", async () => {
  const server = spawnServerProcess("");

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toContain("DATABASE_URL: Required");
});

it("exits with a message that names PostgreSQL when it does not answer", async () => {
  const proxy = await startDatabaseProxy(database.url);
  proxy.disconnect();

  const server = spawnServerProcess(proxy.url);

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toContain("PostgreSQL");
});

it("loses no acknowledged record on SIGKILL", async () => {
  const server = await startServerProcess(database.url);
  const account = await server.createAccount();
  const acknowledgedTasks = [];
  async function pushUntilKilled() {
    while (acknowledgedTasks.length < 200) {
      const tasks = [buildTask(), buildTask(), buildTask()];
      await account.pushChanges(tasks);
      acknowledgedTasks.push(...tasks);
    }
    server.sendSignal("SIGKILL");
  }

  await Promise.allSettled(Array.from({ length: 8 }, pushUntilKilled));

  const restartedServer = await startServerProcess(database.url);
  const { body } = await restartedServer.sendRequest("GET /sync/pull", undefined, account.token);
  expect(await server.exitCode).toBeNull();
  expect(body.records).toEqual(expect.arrayContaining(acknowledgedTasks));
});

it("finishes a push in progress on SIGTERM, then exits with 0", async () => {
  const server = await startServerProcess(database.url);
  const account = await server.createAccount();
  const task = buildTask();
  const lock = await blockRecordWrite(database.url, account.userId, task.id);
  const push = account.pushChanges([task]);
  await lock.waitForBlockedQueries(1);

  server.sendSignal("SIGTERM");
  await vi.waitUntil(() => server.getOutput().includes("Shutting down"), 15_000);
  await lock.release();

  expect(await push).toEqual({ conflicts: [], rejected: [] });
  expect(await server.exitCode).toBe(0);
});

it("logs a failed query without record text, credentials or the client address", async () => {
  const server = await startServerProcess(database.url);
  const startupLength = server.getOutput().length;
  const { username, password, token, recoveryCode, sendRequest } = await server.createAccount();
  const task = buildTask({ title: "Confidential title" });
  const client = await connectToDatabase(database.url);
  await client.query(`ALTER TABLE records ADD CONSTRAINT injected_failure CHECK (id <> '${task.id}')`);

  await sendRequest("POST /sync/push", { changes: [task] });
  await sendRequest("POST /auth/session", { username, password: `${password}!` });
  await sendRequest(`GET /unknown/${token}`);
  server.sendSignal("SIGTERM");
  await server.exitCode;

  const log = server.getOutput().slice(startupLength);
  const privateValues = [task.id, task.title, username, password, token, recoveryCode, "127.0.0.1"];
  expect(log).toContain("injected_failure");
  expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
});

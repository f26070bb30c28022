import { millisecondsInMinute } from "date-fns/constants";
import { expect, it, onTestFinished } from "vitest";

import { buildTask } from "../../../test/builders";
import { generateCredentials } from "../../../test/server/testApi";
import { createTestDatabase } from "../../../test/database";
import { migrateDatabase } from "../src/database/migrate";
import { blockRecordWrite } from "../../../test/server/databaseFaults";
import { setUpTestDatabase, startTestServer } from "../../../test/server/testServer";

const database = setUpTestDatabase();

/** The second instance's clock is a minute ahead. */
async function startTwoInstances() {
  const servers = await Promise.all([1, 2].map(() => startTestServer({ DATABASE_URL: database.url })));
  servers[1].advanceTime(millisecondsInMinute);
  const account = await servers[0].createAccount();
  const pushThrough = (index: number, changes: unknown[]) =>
    servers[index % 2].sendRequest("POST /sync/push", { changes }, account.token);
  return { servers, account, pushThrough };
}

it("applies each migration once when two instances start together", async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);

  const results = await Promise.all([migrateDatabase(url), migrateDatabase(url)]);

  expect(results.filter((migrationNames) => migrationNames.length > 0)).toHaveLength(1);
});

it("skips no record when pulls run during pushes through two instances", async () => {
  const { account, pushThrough } = await startTwoInstances();
  const batches = Array.from({ length: 60 }, (_, index) =>
    Array.from({ length: 1 + (index % 4) * 20 }, () => buildTask()),
  );
  let isPushing = true;
  const pushes = Promise.all(batches.map((batch, index) => pushThrough(index, batch))).finally(
    () => (isPushing = false),
  );

  const pulledIds = [];
  let cursor = null;
  let hasMore = true;
  while (hasMore) {
    const wasPushing = isPushing;
    const page = await account.pullPage(cursor);
    pulledIds.push(...page.records.map(({ id }) => id));
    cursor = page.cursor;
    hasMore = wasPushing || page.hasMore;
  }
  await pushes;

  expect(pulledIds.sort()).toEqual(batches.flat().map(({ id }) => id));
});

it("commits no push before an earlier push of the same account", async () => {
  const { account, pushThrough } = await startTwoInstances();
  const [earlierTask, laterTask] = [buildTask(), buildTask()];
  const lock = await blockRecordWrite(database.url, account.userId, earlierTask.id);
  const earlierPush = pushThrough(0, [earlierTask]);
  await lock.waitForBlockedQueries(1);
  const laterPush = pushThrough(1, [laterTask]);
  await lock.waitForBlockedQueries(2);

  const recordsWhileBlocked = await account.pullAllRecords();
  await Promise.all([lock.release(), earlierPush, laterPush]);

  expect(recordsWhileBlocked).toEqual([]);
  expect(await account.pullAllRecords()).toEqual([earlierTask, laterTask]);
});

it("keeps the newest of concurrently pushed versions", async () => {
  const { account, pushThrough } = await startTwoInstances();
  const { id } = buildTask();
  const versions = Array.from({ length: 20 }, (_, index) =>
    buildTask({ id, updatedAt: `${2050 - index}-01-01T00:00:00.000Z` }),
  );

  await Promise.all(versions.map((version, index) => pushThrough(index, [version])));

  expect(await account.pullAllRecords()).toEqual([versions[0]]);
});

it("gives a username to only one of two concurrent requests", async () => {
  const { servers } = await startTwoInstances();
  const credentials = generateCredentials();

  const responses = await Promise.all(servers.map((server) => server.sendRequest("POST /auth/account", credentials)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

it("accepts a recovery code in only one of two concurrent requests", async () => {
  const { servers, account } = await startTwoInstances();
  const body = { username: account.username, recoveryCode: account.recoveryCode, newPassword: "a new password" };

  const responses = await Promise.all(servers.map((server) => server.sendRequest("POST /auth/password-reset", body)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
});

import { expect, it } from "vitest";

import { MAX_LIVE_RECORD_COUNT } from "../../../src/core/syncProtocol";
import { buildTask } from "../../../test/builders";
import { setUpTestDatabase, startTestServer } from "../../../test/server/testServer";
import type { QueryRunner } from "../src/database/queryBatcher";
import { pushChanges } from "../src/sync/push";

const database = setUpTestDatabase();

async function startWithAccount() {
  const server = await startTestServer({ DATABASE_URL: database.url });
  const { pool } = server.context;
  const account = await server.createAccount();

  /** Runs `runConcurrentWrite` between the read and the write of the push's first attempt. */
  function pushWithConcurrentWrite(changes: unknown[], runConcurrentWrite: () => Promise<unknown>) {
    const queryBatcher: QueryRunner = {
      query: async (config) => {
        const result = await pool.query(config);
        await runConcurrentWrite();
        return result;
      },
    };
    return pushChanges({ ...server.context, queryBatcher }, account.userId, changes);
  }

  return { pool, account, pushWithConcurrentWrite };
}

it("reports a newer version that is stored between its read and its write as a conflict", async () => {
  const { account, pushWithConcurrentWrite } = await startWithAccount();
  const olderTask = buildTask({ updatedAt: "2030-01-01T00:00:00.000Z" });
  const newerTask = buildTask({ id: olderTask.id, updatedAt: "2031-01-01T00:00:00.000Z" });

  const { conflicts } = await pushWithConcurrentWrite([olderTask], () => account.pushChanges([newerTask]));

  expect(conflicts).toEqual([newerTask]);
});

it("stores a record after a cursor that is issued between its read and its write", async () => {
  const { account, pushWithConcurrentWrite } = await startWithAccount();
  const task = buildTask();
  let cursor: string | null = null;

  await pushWithConcurrentWrite([task], async () => {
    await account.pushChanges([buildTask()]);
    cursor = (await account.pullPage()).cursor;
  });

  expect((await account.pullPage(cursor)).records).toEqual([task]);
});

it("rejects a new record if the account becomes full between its read and its write", async () => {
  const { pool, account, pushWithConcurrentWrite } = await startWithAccount();
  await pool.query("UPDATE users SET live_record_count = $1", [MAX_LIVE_RECORD_COUNT - 1]);
  const task = buildTask();

  const { rejected } = await pushWithConcurrentWrite([task], () => account.pushChanges([buildTask()]));

  expect(rejected.map(({ id }) => id)).toEqual([task.id]);
});

it("refuses the token if the account is deleted between its read and its write", async () => {
  const { account, pushWithConcurrentWrite } = await startWithAccount();

  const push = pushWithConcurrentWrite([buildTask()], () =>
    account.sendRequest("DELETE /auth/account", { password: account.password }),
  );

  await expect(push).rejects.toMatchObject({ code: "invalidToken" });
});

import { expect, it, onTestFinished, vi } from "vitest";

import { startDatabaseProxy } from "../../../test/server/databaseFaults";
import { setUpTestDatabase } from "../../../test/server/testServer";
import { createDatabasePool } from "../src/database/pool";
import { createQueryBatcher } from "../src/database/queryBatcher";

const database = setUpTestDatabase();

function createTestBatcher(databaseUrl = database.url) {
  const pool = createDatabasePool(databaseUrl, () => {});
  onTestFinished(() => pool.end());
  const batcher = createQueryBatcher(pool);
  const selectValue = async (expression: string): Promise<unknown> =>
    (await batcher.query({ text: `SELECT ${expression} AS value` })).rows[0]?.value;
  return { pool, selectValue };
}

it("gives each query of a batch its own result", async () => {
  const { selectValue } = createTestBatcher();

  expect(await Promise.all(["1", "2", "3"].map(selectValue))).toEqual([1, 2, 3]);
});

it("runs the queries of one event loop iteration on one connection", async () => {
  const { pool, selectValue } = createTestBatcher();

  await Promise.all(["1", "2", "3"].map(selectValue));

  expect(pool.totalCount).toBe(1);
});

it("returns the connection to the pool after a batch", async () => {
  const { pool, selectValue } = createTestBatcher();

  await selectValue("1");

  await vi.waitFor(() => expect(pool.idleCount).toBe(1));
});

it("completes the other queries of a batch when one fails", async () => {
  const { selectValue } = createTestBatcher();

  const outcomes = await Promise.allSettled(["1", "1 / 0", "3"].map(selectValue));

  expect(outcomes).toMatchObject([{ value: 1 }, { status: "rejected" }, { value: 3 }]);
});

it("rejects every query of a batch that cannot connect", async () => {
  const proxy = await startDatabaseProxy(database.url);
  const { selectValue } = createTestBatcher(proxy.url);
  proxy.disconnect();

  const outcomes = await Promise.allSettled(["1", "2"].map(selectValue));

  expect(outcomes).toMatchObject([{ status: "rejected" }, { status: "rejected" }]);
});

it("rejects the remaining queries of a batch that loses its connection", async () => {
  const { selectValue } = createTestBatcher();

  const outcomes = await Promise.allSettled(["pg_terminate_backend(pg_backend_pid())", "2"].map(selectValue));

  expect(outcomes[1]).toMatchObject({ status: "rejected" });
});

import { expect, it } from "vitest";

import { MAX_PUSH_RECORD_COUNT } from "../../../src/core/syncProtocol";
import { buildTask } from "../../../test/builders";
import { setUpTestDatabase, startTestServer } from "../../../test/server/testServer";

const RECORD_COUNT = 5000;

const database = setUpTestDatabase();

it("reads each row about once in a first sync with statistics of an empty table", async () => {
  const server = await startTestServer({ DATABASE_URL: database.url });
  const { pool } = server.context;
  const account = await server.createAccount();
  await pool.query("VACUUM ANALYZE");

  for (let offset = 0; offset < RECORD_COUNT; offset += MAX_PUSH_RECORD_COUNT) {
    await account.pushChanges(Array.from({ length: MAX_PUSH_RECORD_COUNT }, () => buildTask()));
  }
  await account.pullAllRecords();

  // Each connection buffers its own counters.
  await Promise.all(Array.from({ length: pool.totalCount }, () => pool.query("SELECT pg_stat_force_next_flush()")));
  const { rows } = await pool.query(
    `SELECT (seq_tup_read + idx_tup_fetch)::integer AS "readCount" FROM pg_stat_user_tables WHERE relname = 'records'`,
  );
  expect(rows[0].readCount / RECORD_COUNT).toBeCloseTo(1, 1);
});

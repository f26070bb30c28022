import { setImmediate } from "node:timers/promises";

import type { Pool, PoolClient, QueryConfig, QueryResult, QueryResultRow } from "pg";

/** The part of a pool or a client that runs one statement. */
export interface QueryRunner {
  query: <Row extends QueryResultRow>(config: QueryConfig) => Promise<QueryResult<Row>>;
}

interface Batch {
  client: Promise<PoolClient>;
  results: Promise<unknown>[];
}

/**
 * Pipelines the queries of one event loop iteration on one pooled connection, which takes less CPU time than a
 * connection for each. Every query is its own transaction and fails separately. They run in sequence, so a query that
 * usually waits for a lock or a WAL flush belongs on the pool instead.
 */
export function createQueryBatcher(pool: Pool): QueryRunner {
  let openBatch: Batch | undefined;

  async function connectAfterIteration(): Promise<PoolClient> {
    await setImmediate();
    openBatch = undefined;
    return pool.connect();
  }

  async function releaseAfterResults(batch: Batch): Promise<void> {
    const client = await batch.client;
    const outcomes = await Promise.allSettled(batch.results);
    // As in `pool.query`, a failure closes the connection.
    client.release(outcomes.some(({ status }) => status === "rejected"));
  }

  function createBatch(): Batch {
    const batch: Batch = { client: connectAfterIteration(), results: [] };
    // A connection error also rejects every result, and is reported there.
    releaseAfterResults(batch).catch(() => {});
    return batch;
  }

  return {
    query(config) {
      openBatch ??= createBatch();
      const result = openBatch.client.then((client) => client.query(config));
      openBatch.results.push(result);
      return result;
    },
  };
}

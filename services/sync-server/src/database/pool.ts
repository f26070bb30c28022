import { Pool, type PoolClient } from "pg";

export const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 20_000;

export type QueryClient = Pick<Pool, "query">;

export function createDatabasePool(databaseUrl: string, onConnectionError: (error: Error) => void): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the row lock of an instance that loses its network connection during a push.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An error event without a listener ends the process. The pool only repeats the errors of its idle clients.
  pool.on("connect", (client) => client.on("error", onConnectionError));
  pool.on("error", () => {});
  return pool;
}

/** Resolves only after the commit. */
export async function runTransaction<Result>(
  pool: Pool,
  runQueries: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query("BEGIN");
    const result = await runQueries(client);
    await client.query("COMMIT");
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, and unlike ROLLBACK it cannot wait on a broken connection.
    client.release(true);
    throw error;
  }
}

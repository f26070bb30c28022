import { Client, escapeIdentifier } from "pg";

import { formatErrorMessage } from "../services/sync-server/src/errorMessage";
import { CONNECTION_TIMEOUT_MS } from "../services/sync-server/src/database/pool";

export class PostgresUnavailableError extends Error {}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Connects to the `postgres` database of the server at `databaseUrl`, from which databases are created and dropped. */
export async function runAdminQueries(
  databaseUrl: string,
  runQueries: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new PostgresUnavailableError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${formatErrorMessage(error)}). ` +
        "Start PostgreSQL or set DATABASE_URL in .env.",
    );
  }
  try {
    await runQueries(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return runAdminQueries(databaseUrl, async (client) => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [databaseName]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
    }
  });
}

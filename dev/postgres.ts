import { Client } from "pg";

import { formatErrorMessage } from "../services/sync-server/src/errorMessage";
import { CONNECTION_TIMEOUT_MS } from "../services/sync-server/src/database/pool";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/toido_dev";

export class PostgresUnavailableError extends Error {}

export function getDatabaseUrl(): string {
  const environment: Record<string, string | undefined> = process.env;
  return environment.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
}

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
        "Start PostgreSQL or set DATABASE_URL.",
    );
  }
  try {
    await runQueries(client);
  } finally {
    await client.end();
  }
}

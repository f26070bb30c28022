import { fileURLToPath } from "node:url";

import { runner as runMigrations } from "node-pg-migrate";

import { formatErrorMessage } from "../errorMessage";
import { CONNECTION_TIMEOUT_MS } from "./pool";

/** The build copies this directory next to the bundle, so the relative path holds there too. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("migrations", import.meta.url));

/** Applies pending migrations and returns their names. Instances that start together wait on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runMigrations({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: MIGRATIONS_DIRECTORY,
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    singleTransaction: true,
    log: () => {},
  }).catch((error: unknown) => {
    throw new Error(`Cannot migrate the PostgreSQL database at DATABASE_URL: ${formatErrorMessage(error)}`);
  });
  return migrations.map(({ name }) => name);
}

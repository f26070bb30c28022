import { randomBytes } from "node:crypto";

import { loadDevEnvironment } from "../dev/environment";
import { replaceDatabaseName, runAdminQueries } from "../dev/postgres";

interface TestDatabase {
  url: string;
  create: () => Promise<void>;
  drop: () => Promise<void>;
}

/** Chooses a unique database name on the PostgreSQL server of `DATABASE_URL`, without creating the database. */
export function reserveTestDatabase(): TestDatabase {
  const serverUrl = loadDevEnvironment().DATABASE_URL;
  const databaseName = `toido_test_${randomBytes(8).toString("hex")}`;
  const runAdminQuery = (sql: string): Promise<void> => runAdminQueries(serverUrl, (client) => client.query(sql));
  return {
    url: replaceDatabaseName(serverUrl, databaseName),
    create: () => runAdminQuery(`CREATE DATABASE ${databaseName}`),
    drop: () => runAdminQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const database = reserveTestDatabase();
  await database.create();
  return database;
}

import { randomBytes } from "node:crypto";

import { loadDevEnvironment } from "../dev/environment";
import { replaceDatabaseName, runAdminQueries } from "../dev/postgres";

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates an empty, uniquely named database on the PostgreSQL server of `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = loadDevEnvironment().DATABASE_URL;
  const databaseName = `toido_test_${randomBytes(8).toString("hex")}`;
  await runAdminQueries(serverUrl, (client) => client.query(`CREATE DATABASE ${databaseName}`));
  return {
    url: replaceDatabaseName(serverUrl, databaseName),
    drop: () => runAdminQueries(serverUrl, (client) => client.query(`DROP DATABASE ${databaseName} WITH (FORCE)`)),
  };
}

import { expect, it, onTestFinished } from "vitest";

import { startDatabaseProxy } from "../test/server/databaseFaults";
import { createSyncClient } from "../src/network/syncClient";
import { reserveTestDatabase } from "../test/database";
import { startDevServer } from "./devServer";
import { loadDevEnvironment } from "./environment";
import { PostgresUnavailableError } from "./postgres";
import { TEST_LOGINS } from "./testLogins";

const { DATABASE_URL } = loadDevEnvironment();

/** Returns the URL of a database that does not exist yet, and drops that database after the test. */
function reserveDatabaseUrl() {
  const { url, drop } = reserveTestDatabase();
  onTestFinished(drop);
  return url;
}

async function startOnFreePort(databaseUrl: string) {
  const { url, close } = await startDevServer({ DATABASE_URL: databaseUrl, PORT: "0" });
  onTestFinished(close);
  return { url, client: createSyncClient(fetch, url) };
}

it.each(TEST_LOGINS)("creates the database and the login $username with its data", async (login) => {
  const { client } = await startOnFreePort(reserveDatabaseUrl());

  const session = await client.signIn(login);
  const page = await client.pullRecords(session.value.token, null);

  expect(page.value.records.length > 0).toBe(login.sampleLanguage !== undefined);
});

it("keeps existing accounts on a second start", async () => {
  const databaseUrl = reserveDatabaseUrl();
  const session = await (await startOnFreePort(databaseUrl)).client.signIn(TEST_LOGINS[0]);

  const { client } = await startOnFreePort(databaseUrl);

  expect((await client.pullRecords(session.value.token, null)).ok).toBe(true);
});

it.each([
  ["http://localhost:8082", "http://localhost:8082"],
  ["http://localhost.example.com:8081", null],
])("answers origin %s with the allowed origin %s", async (origin, expectedOrigin) => {
  const { url } = await startOnFreePort(reserveDatabaseUrl());

  const response = await fetch(`${url}/health`, { headers: { origin } });

  expect(response.headers.get("access-control-allow-origin")).toBe(expectedOrigin);
});

it("throws PostgresUnavailableError when PostgreSQL does not answer", async () => {
  const proxy = await startDatabaseProxy(DATABASE_URL);
  proxy.disconnect();

  await expect(startOnFreePort(proxy.url)).rejects.toThrow(PostgresUnavailableError);
});

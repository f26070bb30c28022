import { beforeAll, onTestFinished } from "vitest";
import { parseServerConfig } from "../../services/sync-server/src/config";
import type { ServerContext } from "../../services/sync-server/src/context";
import { startSyncServer } from "../../services/sync-server/src/server";
import { createTestDatabase } from "../database";
import { createServerClock, type ServerClock } from "./serverClock";
import { createTestApi, type TestApi } from "./testApi";

interface TestServer extends TestApi, ServerClock {
  url: string;
  context: ServerContext;
}

/** Creates a database before the enclosing suite and drops it afterwards. `url` is set when the tests run. */
export function setUpTestDatabase(): { url: string } {
  const database = { url: "" };
  beforeAll(async () => {
    const { url, drop } = await createTestDatabase();
    database.url = url;
    return drop;
  });
  return database;
}

/** Starts a server with a manual clock on a free port, and closes it after the current test. */
export async function startTestServer(environment: Record<string, string>, webDirectory?: string): Promise<TestServer> {
  const clock = createServerClock();
  const config = parseServerConfig({ PORT: "0", ...environment });
  const { url, context, close } = await startSyncServer({
    config,
    webDirectory,
    getNow: clock.getNow,
    logLevel: "silent",
  });
  onTestFinished(close);
  return { url, context, ...clock, ...createTestApi(fetch, url) };
}

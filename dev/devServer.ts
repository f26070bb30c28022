import { createAccount } from "../services/sync-server/src/accounts/accounts";
import { parseServerConfig } from "../services/sync-server/src/config";
import type { ServerContext } from "../services/sync-server/src/context";
import { type RunningSyncServer, startSyncServer } from "../services/sync-server/src/server";
import { pushChanges } from "../services/sync-server/src/sync/push";
import type { DevEnvironment } from "./environment";
import { createDatabaseIfMissing } from "./postgres";
import { buildSampleRecords } from "./sampleData";
import { TEST_LOGINS, type TestLogin } from "./testLogins";

const ALL_INTERFACES = "0.0.0.0";

async function addTestLoginIfMissing(context: ServerContext, login: TestLogin): Promise<void> {
  const { rowCount } = await context.pool.query("SELECT FROM users WHERE username = $1", [login.username]);
  if (rowCount !== 0) {
    return;
  }
  const { userId } = await createAccount(context, login);
  if (login.sampleLanguage) {
    await pushChanges(context, userId, buildSampleRecords(login.sampleLanguage, context.getNow().toISOString()));
  }
}

/** Starts the sync server with the test logins. Unless `HOST` is set, the returned `url` uses `lanAddress`. */
export async function startDevServer(environment: DevEnvironment, lanAddress?: string): Promise<RunningSyncServer> {
  const config = parseServerConfig({ HOST: lanAddress && ALL_INTERFACES, ...environment });
  const hostname = config.HOST === ALL_INTERFACES ? (lanAddress ?? "127.0.0.1") : config.HOST;
  // Expo chooses another port when its default is in use.
  const expoOriginPattern = new RegExp(`^http://(localhost|127.0.0.1|${hostname}):\\d+$`.replaceAll(".", "\\."));

  await createDatabaseIfMissing(config.DATABASE_URL);
  const server = await startSyncServer({
    config: { ...config, CORS_ORIGINS: [...config.CORS_ORIGINS, expoOriginPattern] },
    logLevel: "warn",
  });
  await Promise.all(TEST_LOGINS.map((login) => addTestLoginIfMissing(server.context, login)));
  return { ...server, url: `http://${hostname}:${new URL(server.url).port}` };
}

import { fileURLToPath } from "node:url";

import { parseServerConfig } from "./config";
import { formatErrorMessage } from "./errorMessage";
import { startSyncServer } from "./server";

/** Relative to the bundle, dist/server/main.mjs. */
const WEB_DIRECTORY = fileURLToPath(new URL("../web", import.meta.url));
const SHUTDOWN_TIMEOUT_MS = 25_000;

function exitWithError(error: unknown): never {
  console.error(`Sync server failed: ${formatErrorMessage(error)}`);
  process.exit(1);
}

async function runServer(): Promise<void> {
  const shutdownSignal = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  const server = await startSyncServer({ config: parseServerConfig(process.env), webDirectory: WEB_DIRECTORY });
  await shutdownSignal;
  setTimeout(() => exitWithError(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

runServer().catch(exitWithError);

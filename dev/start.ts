import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";

import { formatErrorMessage } from "../services/sync-server/src/errorMessage";
import type { RunningSyncServer } from "../services/sync-server/src/server";
import { isPrivateHostname } from "../src/network/serverAddress";
import { startDevServer } from "./devServer";
import { type DevEnvironment, loadDevEnvironment } from "./environment";
import { PostgresUnavailableError } from "./postgres";

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal, address }) => family === "IPv4" && !internal && isPrivateHostname(address))?.address;
}

/** Returns null if PostgreSQL does not answer. */
async function startOptionalServer(environment: DevEnvironment): Promise<RunningSyncServer | null> {
  try {
    const server = await startDevServer(environment, findLanAddress());
    console.log(`Sync server: ${server.url} (test logins: dev/testLogins.ts)`);
    return server;
  } catch (error) {
    if (!(error instanceof PostgresUnavailableError)) {
      throw error;
    }
    console.warn(`Running without sync. ${error.message}`);
    return null;
  }
}

async function runDevEnvironment(): Promise<void> {
  const environment = loadDevEnvironment();
  const server = await startOptionalServer(environment);

  // Expo needs the terminal for its QR code and key commands. EXPO_OFFLINE lets it start without internet.
  const expo = spawn(process.execPath, [require.resolve("expo/bin/cli"), "start", ...process.argv.slice(2)], {
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_SYNC_URL: server?.url, ...environment },
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const) {
    process.on(signal, () => expo.kill(signal));
  }
  await once(expo, "exit");
  await server?.close();
  process.exitCode = expo.exitCode ?? 0;
}

runDevEnvironment().catch((error: unknown) => {
  console.error(`Development server failed: ${formatErrorMessage(error)}`);
  process.exit(1);
});

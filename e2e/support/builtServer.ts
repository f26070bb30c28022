import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import path from "node:path";

import { createTestDatabase } from "../../test/database";

const DIST_DIRECTORY = path.join(__dirname, "../../dist");
const SERVER_BUNDLE = path.join(DIST_DIRECTORY, "server/main.mjs");
const WEB_INDEX = path.join(DIST_DIRECTORY, "web/index.html");
const LISTENING_URL_PATTERN = /http:\/\/127\.0\.0\.1:\d+(?=\D)/;

export interface BuiltServer {
  url: string;
  stop: () => Promise<void>;
}

/** Runs the production server and web build on a free port, with a new database that `stop` drops. */
export async function startBuiltServer(environment: Record<string, string>): Promise<BuiltServer> {
  const missingPath = [SERVER_BUNDLE, WEB_INDEX].find((filePath) => !existsSync(filePath));
  if (missingPath) {
    throw new Error(`${missingPath} does not exist. Run "npm run build:web && npm run build:server".`);
  }
  const database = await createTestDatabase();
  const serverProcess = spawn(process.execPath, [SERVER_BUNDLE], {
    // Every test signs in from the same address.
    env: {
      DATABASE_URL: database.url,
      HOST: "127.0.0.1",
      PORT: "0",
      AUTH_RATE_LIMIT_PER_MINUTE: "1000",
      NODE_ENV: "production",
      ...environment,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const processExit = once(serverProcess, "exit");

  async function stopServer(): Promise<void> {
    serverProcess.kill();
    await processExit;
    await database.drop();
  }

  const url = await new Promise<string | undefined>((resolve) => {
    let output = "";
    serverProcess.stdout.on("data", (chunk: Buffer) => {
      output += chunk.toString();
      const match = LISTENING_URL_PATTERN.exec(output);
      if (match) {
        resolve(match[0]);
      }
    });
    serverProcess.on("exit", () => resolve(undefined));
  });
  if (!url) {
    await stopServer();
    throw new Error(`The server exited with code ${serverProcess.exitCode} before it listened.`);
  }
  return { url, stop: stopServer };
}

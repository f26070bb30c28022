import { spawn } from "node:child_process";

import { onTestFinished, vi } from "vitest";

import { createTestApi, type TestApi } from "./testApi";

const START_TIMEOUT_MS = 50_000;

interface ServerProcess {
  /** Resolves with the exit code, or with null if a signal ended the process. */
  exitCode: Promise<number | null>;
  getOutput: () => string;
  sendSignal: (signal: NodeJS.Signals) => void;
}

/** Runs the production entry point in a child process, and kills it after the current test. */
export function spawnServerProcess(databaseUrl: string): ServerProcess {
  const child = spawn(process.execPath, ["--import", "tsx", "services/sync-server/src/main.ts"], {
    env: { ...process.env, DATABASE_URL: databaseUrl, HOST: "127.0.0.1", PORT: "0" },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text: string) => (output += text));
  }
  onTestFinished(() => void child.kill("SIGKILL"));
  return {
    exitCode: new Promise((resolve) => child.on("close", resolve)),
    getOutput: () => output,
    sendSignal: (signal) => void child.kill(signal),
  };
}

export async function startServerProcess(databaseUrl: string): Promise<ServerProcess & TestApi> {
  const serverProcess = spawnServerProcess(databaseUrl);
  const url = await vi.waitUntil(() => /listening at ([^"]+)"/.exec(serverProcess.getOutput())?.[1], START_TIMEOUT_MS);
  return { ...serverProcess, ...createTestApi(fetch, url) };
}

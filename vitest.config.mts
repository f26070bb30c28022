import { defineConfig } from "vitest/config";

/** Some tests create a database, start a server or process 10,000 records. */
const TIMEOUT_MS = 60_000;

// Vitest runs `*.test.ts`. Jest runs `*.test.tsx`, which needs React Native.
export default defineConfig({
  test: { include: ["{src,test,services,dev}/**/*.test.ts"], testTimeout: TIMEOUT_MS, hookTimeout: TIMEOUT_MS },
});

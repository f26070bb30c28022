import { defineConfig } from "vitest/config";

// Vitest runs `*.test.ts`. Jest runs `*.test.tsx`, which needs React Native.
export default defineConfig({
  test: {
    projects: [
      { test: { name: "app", include: ["{src,test}/**/*.test.ts"], testTimeout: 60_000 } },
      { test: { name: "server", include: ["{services,dev}/**/*.test.ts"], testTimeout: 60_000, hookTimeout: 60_000 } },
    ],
  },
});

import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/chromium";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../test-results",
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 1280, height: 800 },
    locale: "en-US",
    // Requests that pass through a service worker bypass `page.route`. A file that needs the worker allows it.
    serviceWorkers: "block",
    trace: "retain-on-failure",
  },
});

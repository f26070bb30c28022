import { defineConfig } from "@playwright/test";

import baseConfig from "../playwright.config";

export default defineConfig(baseConfig, {
  testMatch: "screenshots.capture.ts",
  outputDir: "../../test-results",
  use: {
    trace: "off",
    deviceScaleFactor: 2,
    // Hinting on Linux spaces letters unevenly.
    launchOptions: { ...baseConfig.use?.launchOptions, args: ["--font-render-hinting=none"] },
  },
});

import { test as baseTest, expect, type BrowserContext, type BrowserContextOptions, type Page } from "@playwright/test";

import { buildStoredValues, type SeedData } from "../test/storedValues";
import { startBuiltServer, type BuiltServer } from "./support/builtServer";
import { writeStoredValues } from "./support/storage";

export { expect };

export const PHONE_VIEWPORT = { width: 390, height: 844 };

interface OpenAppOptions extends SeedData {
  path?: string;
  /** The browser's time at launch, from which its clock runs on. The default is the real time. */
  now?: Date | string;
}

interface TestFixtures {
  /** Console errors, uncaught exceptions and requests to other origins. Each one fails the test. */
  browserErrors: string[];
  /** Exempts matching errors, such as the one that Chromium logs for a refused request. Set it with `test.use`. */
  expectedErrorPattern: RegExp | null;
  /** Opens the app in `page` with onboarding done. For a fresh install, call `page.goto` instead. */
  openApp: (options?: OpenAppOptions) => Promise<void>;
  /** Opens the app in a new browser profile, with its own storage. */
  openSecondDevice: (options?: OpenAppOptions, contextOptions?: BrowserContextOptions) => Promise<Page>;
}

interface WorkerFixtures {
  /** Additional server settings, such as `ALLOW_SIGN_UP`. Set it with `test.use` at the top of a file. */
  serverEnvironment: Record<string, string>;
  server: BuiltServer;
}

function recordErrors(context: BrowserContext, origin: string, errors: string[]): void {
  context.on("weberror", (webError) => errors.push(`Uncaught exception: ${webError.error().message}`));
  context.on("console", (message) => {
    if (message.type() === "error") {
      errors.push(`Console error: ${message.text()}`);
    }
  });
  context.on("request", (request) => {
    if (new URL(request.url()).origin !== origin) {
      errors.push(`Request to another origin: ${request.url()}`);
    }
  });
}

async function openSeededApp(page: Page, { path = "/", now, ...seedData }: OpenAppOptions = {}): Promise<void> {
  await writeStoredValues(page.context(), buildStoredValues(seedData));
  if (now) {
    await page.clock.install({ time: now });
  }
  await page.goto(path);
  await page.getByRole("main", { includeHidden: true }).waitFor({ state: "attached" });
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  expectedErrorPattern: [null, { option: true }],
  serverEnvironment: [{}, { option: true, scope: "worker" }],

  server: [
    async ({ serverEnvironment }, provide) => {
      const server = await startBuiltServer(serverEnvironment);
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  browserErrors: [
    async ({ context, server, expectedErrorPattern }, provide) => {
      const errors: string[] = [];
      recordErrors(context, server.url, errors);
      await provide(errors);
      expect(errors.filter((error) => !expectedErrorPattern?.test(error))).toEqual([]);
    },
    { auto: true },
  ],

  openApp: ({ page }, provide) => provide((options) => openSeededApp(page, options)),

  openSecondDevice: async ({ browser, server, browserErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      recordErrors(context, server.url, browserErrors);
      const page = await context.newPage();
      await openSeededApp(page, options);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

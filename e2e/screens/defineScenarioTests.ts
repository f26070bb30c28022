import type { Page } from "@playwright/test";

import type { Language } from "../../src/i18n/createI18n";
import { TEST_NOW } from "../../test/builders";
import { buildStoredValues } from "../../test/storedValues";
import { expect, test } from "../fixtures";
import { writeStoredValues } from "../support/storage";
import { buildCatalog } from "./catalog";
import type { Scenario } from "./scenario";

const DEFAULT_FONT_SIZE = 16;
const QUIET_PERIOD_MS = 150;

interface DeviceProfile {
  language: Language;
  viewport: { width: number; height: number };
  fontScale?: number;
}

type StateCallback = (page: Page, stateName: string) => Promise<void>;

/** Resolves when the document has not changed for `QUIET_PERIOD_MS`. */
async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(async (quietPeriodMs) => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    while (hasChanged) {
      hasChanged = false;
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), quietPeriodMs));
    }
    observer.disconnect();
  }, QUIET_PERIOD_MS);
}

export async function runInEachTheme(page: Page, callback: (theme: string) => Promise<unknown>): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page);
    await callback(colorScheme);
  }
}

async function launchApp(page: Page, scenario: Scenario, fontScale: number): Promise<void> {
  await writeStoredValues(page.context(), [...buildStoredValues(scenario), ...(scenario.storedValues ?? [])]);
  const session = await page.context().newCDPSession(page);
  await session.send("Page.setFontSizes", { fontSizes: { standard: Math.round(DEFAULT_FONT_SIZE * fontScale) } });
  await page.clock.install({ time: TEST_NOW });
  await page.goto(scenario.path);
}

/** Defines one test per scenario of the catalog, which calls `onState` in each of the scenario's states. */
export function defineScenarioTests(
  { language, viewport, fontScale = 1 }: DeviceProfile,
  onState: StateCallback,
): void {
  test.use({ locale: language, viewport, contextOptions: { reducedMotion: "reduce" }, actionTimeout: 20_000 });

  for (const scenario of buildCatalog(language)) {
    test.describe(() => {
      test.use({
        expectedErrorPattern: scenario.expectedErrorPattern ?? null,
        serviceWorkers: scenario.hasServiceWorker ? "allow" : "block",
      });

      test(scenario.name, async ({ page }) => {
        test.slow();
        await launchApp(page, scenario, fontScale);
        for (const { name, steps = [], expectedText } of scenario.states) {
          await test.step(name, async () => {
            for (const runStep of steps) {
              await runStep(page);
            }
            await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
            await waitUntilStable(page);
            await onState(page, `${scenario.name}-${name}`);
          });
        }
      });
    });
  }
}

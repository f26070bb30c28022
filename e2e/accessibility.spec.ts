import { AxeBuilder } from "@axe-core/playwright";

import { expect, PHONE_VIEWPORT, test } from "./fixtures";
import { defineScenarioTests, runInEachTheme } from "./screens/defineScenarioTests";
import { findHorizontalScrollers, findOverflowingText, findUnreachableControls } from "./screens/layoutProblems";
import { DESKTOP_VIEWPORT, NARROW_VIEWPORT } from "./screens/viewports";

// A trace would hold a copy of axe's source for every analysis.
test.use({ trace: "off" });

async function findViolations(page) {
  // AxeBuilder evaluates `axeSource` before each analysis, although a document needs it only once.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined;
  // Legacy mode differs only for cross-origin frames, and does not open a second page for each analysis.
  const axe = new AxeBuilder({ page, axeSource }).setLegacyMode().options({ resultTypes: ["violations"] });
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function checkAxeRules(page, stateName) {
  await runInEachTheme(page, async (theme) => {
    expect.soft(await findViolations(page), `axe violations in ${stateName}, ${theme} theme`).toEqual([]);
  });
}

async function checkReflow(page, stateName) {
  expect.soft(await findHorizontalScrollers(page), `horizontal scrolling in ${stateName}`).toEqual([]);
  expect.soft(await findOverflowingText(page), `overflowing text in ${stateName}`).toEqual([]);
  expect.soft(await findUnreachableControls(page), `unreachable controls in ${stateName}`).toEqual([]);
}

test.describe("axe finds no violation on a phone", () => {
  defineScenarioTests({ language: "en", viewport: PHONE_VIEWPORT }, checkAxeRules);
});

test.describe("axe finds no violation on a desktop", () => {
  defineScenarioTests({ language: "ja", viewport: DESKTOP_VIEWPORT }, checkAxeRules);
});

for (const fontScale of [2, 3.1]) {
  test.describe(`the layout reflows in a narrow window at font scale ${fontScale}`, () => {
    defineScenarioTests({ language: "ja", viewport: NARROW_VIEWPORT, fontScale }, checkReflow);
  });
}

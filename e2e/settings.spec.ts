import type { Page } from "@playwright/test";

import { buildTask } from "../test/builders";
import { expect, test } from "./fixtures";

const DARK_BACKGROUND = "rgb(18, 18, 20)";

async function chooseOption(page: Page, rowName: string, optionName: string) {
  await page.getByRole("button", { name: rowName }).click();
  await page.getByRole("menuitemradio", { name: optionName }).click();
  await page.getByRole("menu", { includeHidden: true }).waitFor({ state: "detached" });
}

test.beforeEach(({ openApp }) => openApp({ path: "/settings", records: [buildTask()] }));

test("the language is kept after a reload", async ({ page }) => {
  await chooseOption(page, "Language", "日本語");

  await page.reload();

  await expect(page.getByRole("heading", { name: "設定" })).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "ja");
});

test("the theme is kept after a reload", async ({ page }) => {
  await chooseOption(page, "Appearance", "Dark");

  await page.reload();

  await expect(page.locator("html")).toHaveCSS("background-color", DARK_BACKGROUND);
});

test("the System theme follows the browser while the app runs", async ({ page }) => {
  await page.emulateMedia({ colorScheme: "dark" });

  await expect(page.locator("html")).toHaveCSS("background-color", DARK_BACKGROUND);
});

test("the System language follows the browser while the app runs", async ({ page }) => {
  await page.evaluate(() => {
    Object.defineProperty(navigator, "languages", { value: ["ja-JP"] });
    window.dispatchEvent(new Event("languagechange"));
  });

  await expect(page.getByRole("heading", { name: "設定" })).toBeVisible();
});

test("the confirmation word and Enter delete all data", async ({ page }) => {
  await page.getByRole("button", { name: "Delete all data" }).click();
  await page.getByRole("textbox").fill("delete");

  await page.keyboard.press("Enter");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await page.goto("/inbox");

  await expect(page.getByText("Inbox clear")).toBeVisible();
});

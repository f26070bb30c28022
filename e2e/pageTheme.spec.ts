import { expect, test } from "./fixtures";

test.describe("without the app bundle", () => {
  for (const [theme, colorScheme, expectedColor] of [
    ["dark", "light", "rgb(18, 18, 20)"],
    ["light", "dark", "rgb(247, 244, 238)"],
    ["system", "dark", "rgb(18, 18, 20)"],
  ] as const) {
    test(`the ${theme} theme colors the page of a ${colorScheme} device`, async ({ page, openApp }) => {
      await page.emulateMedia({ colorScheme });
      await openApp({ settings: { theme } });
      await page.route("**/_expo/**", (route) => route.fulfill({ contentType: "text/javascript", body: "" }));

      await page.reload();

      await expect(page.locator("html")).toHaveCSS("background-color", expectedColor);
      await expect(page.locator('meta[name="theme-color"]')).toHaveAttribute("content", expectedColor);
    });
  }
});

test("theme-color follows the theme while the app is open", async ({ page, openApp }) => {
  await openApp();

  await page.emulateMedia({ colorScheme: "dark" });

  await expect(page.locator('meta[name="theme-color"]')).toHaveAttribute("content", "#121214");
});

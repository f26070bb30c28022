import { expect, test } from "./fixtures";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function pasteText(page, text, fieldName = "One task per line") {
  await expect(page.getByRole("textbox", { name: fieldName })).toBeFocused();
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await page.keyboard.press("ControlOrMeta+V");
}

test("the open lines of a pasted list are in Inbox, in order", async ({ page, openApp }) => {
  await openApp({ path: "/paste-list" });
  await pasteText(page, "1. Write the brief\r\n\r\n- [x] Book the room\r\n・牛乳を買う\r\n3 apples");

  await page.getByRole("button", { name: "Add", exact: true }).click();

  await expect(page).toHaveURL("/inbox");
  const titles = page.getByRole("button", { name: /^(Write the brief|Book the room|牛乳を買う|3 apples)$/ });
  await expect(titles).toHaveText(["Write the brief", "牛乳を買う", "3 apples"]);
});

test("Escape asks before it discards a pasted list", async ({ page, openApp }) => {
  await openApp({ path: "/paste-list" });
  await pasteText(page, "Write the brief");

  await page.keyboard.press("Escape");

  await expect(page.getByRole("button", { name: "Discard" })).toBeVisible();
});

test.describe("a list pasted into the capture field", () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ path: "/inbox" });
    await page.getByRole("textbox", { name: "Capture a thought" }).click();
    await pasteText(page, "- Write the brief\r\n\r\n・牛乳を買う\r\n", "Capture a thought");
    await expect(page.getByRole("button", { name: "Add as 2 tasks" })).toBeVisible();
  });

  test("can be added as one task per line", async ({ page }) => {
    await page.getByRole("button", { name: "Add as 2 tasks" }).click();

    const titles = page.getByRole("button", { name: /^(Write the brief|牛乳を買う)$/ });
    await expect(titles).toHaveText(["Write the brief", "牛乳を買う"]);
    await expect(page.getByRole("textbox", { name: "Capture a thought" })).toBeEmpty();
  });

  test("is no longer offered as a list after an edit", async ({ page }) => {
    await page.keyboard.type(" today");

    await expect(page.getByRole("button", { name: "Add as 2 tasks" })).toBeHidden();
  });
});

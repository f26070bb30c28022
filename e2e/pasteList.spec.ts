import { expect, test } from "./fixtures";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function pasteText(page, text) {
  await expect(page.getByRole("textbox", { name: "One task per line" })).toBeFocused();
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

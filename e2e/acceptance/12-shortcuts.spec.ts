import { expect, test } from "../fixtures";
import { pressKeys } from "../support/keyboard";

test("acceptance check 12: shortcuts", async ({ page, openApp }) => {
  await openApp();

  await pressKeys(page, "ControlOrMeta+3", "ControlOrMeta+n");

  await expect(page.getByRole("heading", { name: "Inbox", level: 1 })).toBeVisible();
  await expect(page.getByRole("textbox")).toBeFocused();
  await expect(page).toHaveURL("/inbox");
});

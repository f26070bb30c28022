import { AxeBuilder } from "@axe-core/playwright";

import { buildTask } from "../test/builders";
import { expect, test } from "./fixtures";
import { getRow, pressKeys, setCompositionText } from "./support/keyboard";
import { getSidebarItem, getTitle } from "./support/locators";

const records = [buildTask({ title: "Call supplier" })];

for (const [index, name] of ["GO", "Issues", "Inbox", "Review"].entries()) {
  for (const key of [`ControlOrMeta+${index + 1}`, `${index + 1}`]) {
    test(`${key} opens ${name}`, async ({ page, openApp }) => {
      await openApp({ path: "/settings" });

      await pressKeys(page, key);

      await expect(getTitle(page, name)).toBeVisible();
    });
  }
}

test("after a section key, Tab starts at that screen's first control", async ({ page, openApp }) => {
  await openApp();

  await pressKeys(page, "2", "Tab");

  await expect(page.getByRole("tab", { name: "Open" })).toBeFocused();
});

for (const key of ["ControlOrMeta+n", "n"]) {
  test(`${key} opens an empty task editor`, async ({ page, openApp }) => {
    await openApp();

    await pressKeys(page, key);

    await expect(page.getByRole("textbox", { name: "Title" })).toBeFocused();
    await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("");
  });
}

test("ControlOrMeta+K opens Search", async ({ page, openApp }) => {
  await openApp();

  await pressKeys(page, "ControlOrMeta+k");

  await expect(page.getByRole("searchbox")).toBeFocused();
});

test("ControlOrMeta+K returns to the field of an open Search", async ({ page, openApp }) => {
  await openApp({ path: "/search" });
  await page.getByRole("searchbox").blur();

  await pressKeys(page, "ControlOrMeta+k");

  await expect(page.getByRole("searchbox")).toBeFocused();
});

test("ControlOrMeta+Z undoes a drop and names it", async ({ page, openApp }) => {
  await openApp({ records });
  await getRow(page, "Call supplier").press("Backspace");

  await pressKeys(page, "ControlOrMeta+z");

  await expect(getRow(page, "Call supplier")).toBeVisible();
  await expect(page.getByText("Undid dropping “Call supplier”").first()).toBeVisible();
});

test("ControlOrMeta+Z in a text field undoes only the typing", async ({ page, openApp }) => {
  await openApp({ records, path: "/inbox" });
  await getRow(page, "Call supplier").press("Backspace");

  await pressKeys(page, "n", "a", "ControlOrMeta+z");

  await expect(page.getByRole("textbox")).toHaveValue("");
  await expect(page.getByText("Inbox clear")).toBeVisible();
});

test("single keys are text in the capture field", async ({ page, openApp }) => {
  await openApp({ path: "/inbox" });

  await page.getByRole("textbox").pressSequentially("1 n?");

  await expect(page.getByRole("textbox")).toHaveValue("1 n?");
});

test("Escape leaves the capture field and keeps its text", async ({ page, openApp }) => {
  await openApp({ path: "/inbox" });
  await page.getByRole("textbox").fill("Draft");

  await pressKeys(page, "Escape");

  await expect(page.getByRole("textbox")).not.toBeFocused();
  await expect(page.getByRole("textbox")).toHaveValue("Draft");
});

test("keys during an IME composition stay with the field", async ({ page, context, openApp }) => {
  await openApp({ records, path: "/inbox" });
  await page.getByRole("textbox").focus();
  const session = await context.newCDPSession(page);
  await setCompositionText(session, "かいぎ");

  await pressKeys(page, "Escape", "ArrowDown");

  await expect(page.getByRole("textbox")).toBeFocused();
});

test("section keys do nothing under an editor", async ({ page, openApp }) => {
  await openApp({ path: "/task-editor" });
  await page.getByRole("textbox", { name: "Title" }).fill("Draft");

  await pressKeys(page, "ControlOrMeta+2", "ControlOrMeta+k", "s");

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Drafts");
});

test("no shortcut works in onboarding", async ({ page }) => {
  await page.goto("/");
  await expect(page).toHaveURL("/onboarding");

  await pressKeys(page, "ControlOrMeta+3", "n", "?");

  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page).toHaveURL("/onboarding");
});

test("? opens the shortcut list, which has no axe violation", async ({ page, openApp }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp();

  await pressKeys(page, "?");

  await expect(page.getByRole("dialog", { name: "Keyboard shortcuts" })).toBeVisible();
  expect((await new AxeBuilder({ page }).include("[role='dialog']").analyze()).violations).toEqual([]);
});

test("the switch in Settings turns single keys off", async ({ page, openApp }) => {
  await openApp({ path: "/settings" });
  await page.getByRole("switch", { name: "Single-key shortcuts" }).click();

  await pressKeys(page, "ControlOrMeta+2", "3");

  await expect(getTitle(page, "Issues")).toBeVisible();
});

test("Settings opens the shortcut list while single keys are off", async ({ page, openApp }) => {
  await openApp({ path: "/settings", settings: { singleKeyShortcutsEnabled: false } });

  await page.getByRole("button", { name: "Keyboard shortcuts" }).click();

  await expect(page.getByRole("dialog", { name: "Keyboard shortcuts" })).toBeVisible();
});

for (const { system, key, hint } of [
  { system: "Macintosh; Intel Mac OS X 10_15_7", key: "Meta+3", hint: "⌘3" },
  { system: "Windows NT 10.0; Win64; x64", key: "Control+3", hint: "Ctrl+3" },
]) {
  test.describe(system, () => {
    test.use({ userAgent: `Mozilla/5.0 (${system})` });

    test(`the sidebar's hint ${hint} names the keys that work`, async ({ page, openApp }) => {
      await openApp();
      await expect(getSidebarItem(page, "Inbox")).toContainText(hint);

      await pressKeys(page, key);

      await expect(page).toHaveURL("/inbox");
    });
  });
}

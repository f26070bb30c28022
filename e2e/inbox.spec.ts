import { buildTask, TEST_NOW } from "../test/builders";
import { expect, PHONE_VIEWPORT, test } from "./fixtures";
import { getCaptureField } from "./support/inbox";
import { setCompositionText } from "./support/keyboard";

/** The key code of every key that an IME handles. */
const IME_KEY_CODE = 229;

test.use({ viewport: PHONE_VIEWPORT });

test("the Enter that confirms an IME composition saves nothing, and the next one saves", async ({ page, openApp }) => {
  await openApp({ path: "/inbox" });
  const session = await page.context().newCDPSession(page);
  await getCaptureField(page).click();
  await setCompositionText(session, "かいぎ");
  await setCompositionText(session, "会議");

  await session.send("Input.dispatchKeyEvent", {
    type: "rawKeyDown",
    key: "Enter",
    windowsVirtualKeyCode: IME_KEY_CODE,
  });
  await session.send("Input.insertText", { text: "会議" });
  await expect(getCaptureField(page)).toHaveValue("会議");
  await expect(page.getByRole("heading", { name: "Inbox clear" })).toBeVisible();

  await page.keyboard.press("Enter");
  await expect(page.getByRole("checkbox")).toHaveAccessibleName("Mark done: 会議");
});

test("the capture field keeps the focus between entries", async ({ page, openApp }) => {
  await openApp({ path: "/inbox" });
  await getCaptureField(page).click();

  await page.keyboard.type("First\nSecond\n");

  await expect(page.getByRole("checkbox")).toHaveCount(2);
  await expect(getCaptureField(page)).toBeFocused();
});

test("Quick Add in a scrolled Inbox captures a task that is fully visible at the top", async ({ page, openApp }) => {
  await openApp({ path: "/inbox", now: TEST_NOW, records: Array.from({ length: 30 }, () => buildTask()) });
  await page.getByRole("checkbox").nth(18).scrollIntoViewIfNeeded();

  await page.getByRole("button", { name: "New", exact: true }).click();
  await page.keyboard.type("Call supplier\n");

  await expect(page.getByRole("checkbox").first()).toHaveAccessibleName("Mark done: Call supplier");
  await expect(page.getByRole("checkbox").first()).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: "Let go: Call supplier" })).toBeInViewport({ ratio: 1 });
});

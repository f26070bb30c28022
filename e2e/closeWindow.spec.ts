import type { Page } from "@playwright/test";

import { buildIssue } from "../test/builders";
import { expect, test } from "./fixtures";
import { captureTask, getCaptureField } from "./support/inbox";
import { setWritesFailing } from "./support/storageFaults";

const issue = buildIssue();

/** Starts to close the page, declines the dialog that follows and returns its type. */
async function attemptClose(page: Page) {
  const dialogEvent = page.waitForEvent("dialog");
  await page.close({ runBeforeUnload: true });
  const dialog = await dialogEvent;
  await dialog.dismiss();
  return dialog.type();
}

test("closing the window with an edited form asks first", async ({ page, openApp }) => {
  await openApp({ path: "/task-editor" });
  await page.getByRole("textbox", { name: "Title" }).pressSequentially("Draft");

  expect(await attemptClose(page)).toBe("beforeunload");
});

test("closing the window with text in the capture field asks first", async ({ page, openApp }) => {
  await openApp({ path: "/inbox" });
  await getCaptureField(page).pressSequentially("Draft");

  expect(await attemptClose(page)).toBe("beforeunload");
});

test("closing the window with an edited conclusion asks first", async ({ page, openApp }) => {
  await openApp({ path: `/issue/${issue.id}`, records: [issue] });
  await page.getByRole("button", { name: "Answered" }).click();
  await page.getByRole("dialog").getByRole("textbox").pressSequentially("Draft");

  expect(await attemptClose(page)).toBe("beforeunload");
});

test("closing the window with an unsaved change asks first", async ({ page, openApp }) => {
  await openApp({ path: "/inbox" });
  await setWritesFailing(page, true);
  await captureTask(page, "Not saved yet");
  await expect(page.getByText("Changes not saved")).toBeVisible();

  expect(await attemptClose(page)).toBe("beforeunload");
});

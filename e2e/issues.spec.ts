import { readFile } from "node:fs/promises";

import { buildIssue, buildTask, TEST_NOW } from "../test/builders";
import { expect, PHONE_VIEWPORT, test } from "./fixtures";
import { setCompositionText } from "./support/keyboard";
import { getDetailPane } from "./support/locators";

const issue = buildIssue({ question: "Why do they leave?", hypothesis: "The *price*." });
const subIssue = buildIssue({ question: "Which step is hard?", parentId: issue.id });
const task = buildTask({ issueId: issue.id, title: "Ask five admins" });
const records = [issue, subIssue, task];
const PANE_PATH = `/issues?issue=${issue.id}`;
const EXPECTED_MEMO = String.raw`# Why do they leave?

Open · Leverage ×3

## Hypothesis

The \*price\*.

## Sub-issues

- Which step is hard? (Open)
`;

/** Starts an IME composition at the end of the focused field, and returns a function that commits its conversion. */
async function startComposition(page, text) {
  const session = await page.context().newCDPSession(page);
  await page.keyboard.press("ControlOrMeta+End");
  await setCompositionText(session, text);
  return (convertedText) => session.send("Input.insertText", { text: convertedText });
}

async function openMemo(page) {
  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("menuitem", { name: "Share as memo" }).click();
}

test("a new issue is listed after a reload", async ({ page, openApp }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await openApp({ path: "/issues" });
  await page.getByRole("button", { name: "New issue" }).click();
  await page.getByRole("textbox", { name: "Question" }).fill("Should we charge per seat?");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page).toHaveURL("/issues");

  await page.reload();

  await expect(page.getByRole("button", { name: /^Should we charge per seat\?/ })).toBeVisible();
});

test("Escape during a composition keeps the conclusion sheet open with its text", async ({ page, openApp }) => {
  await openApp({ records, path: PANE_PATH });
  await page.getByRole("button", { name: "Answered" }).click();
  const field = page.getByRole("textbox", { name: "Conclusion" });
  await field.click();
  await startComposition(page, "かいぎ");

  await page.keyboard.press("Escape");

  await expect(field).toHaveValue("The *price*.かいぎ");
  await expect(page.getByRole("dialog")).toHaveAccessibleName("What’s the answer?");
});

test("typing continues at the end of the prefilled conclusion", async ({ page, openApp }) => {
  await openApp({ records, path: PANE_PATH });
  await page.getByRole("button", { name: "Answered" }).click();
  const field = page.getByRole("textbox", { name: "Conclusion" });
  await expect(field).toBeFocused();

  await page.keyboard.type(" Mostly.");

  await expect(field).toHaveValue("The *price*. Mostly.");
});

test("a composition that passes the question's limit survives a store update", async ({ page, openApp }) => {
  const prefix = "あ".repeat(198);
  await openApp({ path: "/issue-editor", now: TEST_NOW });
  const field = page.getByRole("textbox", { name: "Question" });
  await field.fill(prefix);
  const commitConversion = await startComposition(page, "かいぎしつ");

  // Midnight changes the date in the store.
  await page.clock.fastForward("24:00:00");
  await commitConversion("会議室");

  await expect(field).toHaveValue(`${prefix}会議室`);
  await expect(page.getByText("201 / 200")).toBeVisible();
  await expect(page.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("the detail pane and the highlighted row follow a sub-issue link", async ({ page, openApp }) => {
  await openApp({ records, path: "/issues" });
  const pane = getDetailPane(page);
  await page.getByRole("button", { name: /^Why do they leave\?/ }).click();

  await pane.getByRole("button", { name: /^Which step is hard\?/ }).click();

  await expect(pane.getByRole("heading", { level: 1 })).toHaveText(subIssue.question);
  await expect(page.getByRole("main").locator("[aria-current=true]")).toContainText(subIssue.question);
});

test("Enter in the picker's filter chooses the only match", async ({ page, openApp }) => {
  await openApp({ records, path: "/issue-editor" });
  await page.getByRole("button", { name: "Parent issue: None" }).click();
  await expect(page.getByRole("textbox", { name: "Filter questions" })).toBeFocused();

  await page.keyboard.type("step");
  await page.keyboard.press("Enter");

  await expect(page.getByRole("button", { name: `Parent issue: ${subIssue.question}` })).toBeVisible();
});

test("the change prompt returns the focus to the checkbox that opened it", async ({ page, openApp }) => {
  await openApp({ records, path: PANE_PATH, settings: { language: "ja" } });
  await page.getByRole("checkbox").press("Space");

  await page.getByRole("button", { name: "今はまだ" }).press("Enter");

  await expect(page.getByRole("checkbox")).toBeFocused();
});

test("the memo is copied as Markdown", async ({ page, context, openApp }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openApp({ records, path: PANE_PATH });
  await openMemo(page);

  await page.getByRole("button", { name: "Copy" }).click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(EXPECTED_MEMO);
});

test("the memo is downloaded as a Markdown file", async ({ page, openApp }) => {
  await openApp({ records, path: PANE_PATH });
  await openMemo(page);

  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: "Download" }).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe("toido-why-do-they-leave.md");
  expect(await readFile(await download.path(), "utf8")).toBe(EXPECTED_MEMO);
});

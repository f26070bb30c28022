import { buildIssue, buildTask } from "../test/builders";
import { expect, test } from "./fixtures";

const issue = buildIssue({ question: "Why churn?", hypothesis: "Pricing" });
const records = [issue, buildTask({ title: "Interview users", issueId: issue.id })];

const getSelectedText = (page) => page.evaluate(() => getSelection().toString().trim());

/** Crosses both breakpoints in each direction. */
async function resizeWindow(page) {
  for (const width of [1199, 899, 900, 1200]) {
    await page.setViewportSize({ width, height: 800 });
    await expect(page.getByText("Start with a question", { exact: true })).toHaveCount(width < 900 ? 0 : 1);
  }
}

for (const { name, path, openingButton } of [
  { name: "the capture field", path: `/inbox?issue=${issue.id}` },
  { name: "the task editor", path: "/task-editor" },
  { name: "the issue editor", path: "/issue-editor" },
  { name: "the conclusion sheet", path: `/issues?issue=${issue.id}`, openingButton: "Answered" },
]) {
  test(`resizing keeps the draft in ${name}`, async ({ page, openApp }) => {
    await openApp({ records, path });
    if (openingButton) {
      await page.getByRole("button", { name: openingButton, exact: true }).click();
    }
    await page.getByRole("textbox").first().fill("Unsaved draft");

    await resizeWindow(page);

    await expect(page.getByRole("textbox").first()).toHaveValue("Unsaved draft");
  });
}

test("a right click anywhere on a task row opens its menu with key hints", async ({ page, openApp }) => {
  await openApp({ records });

  await page.getByRole("checkbox").click({ button: "right" });

  await expect(page.getByRole("menuitem", { name: "Mark done" })).toContainText("Space");
});

test("Tab stays inside a dialog", async ({ page, openApp }) => {
  await openApp({ path: "/task-editor" });
  await expect(page.getByRole("textbox", { name: "Title" })).toBeFocused();

  for (let tabCount = 0; tabCount < 10; tabCount += 1) {
    await page.keyboard.press("Tab");

    await expect(page.getByRole("dialog").locator(":focus")).toHaveCount(1);
  }
});

test("a double click selects a word of the hypothesis", async ({ page, openApp }) => {
  await openApp({ records, path: `/issue/${issue.id}` });

  await page.getByText("Pricing").dblclick({ position: { x: 10, y: 10 } });

  expect(await getSelectedText(page)).toBe("Pricing");
});

test("a double click selects no interface text", async ({ page, openApp }) => {
  await openApp();

  await page.getByRole("heading", { name: "GO", level: 1 }).dblclick({ position: { x: 10, y: 10 } });

  expect(await getSelectedText(page)).toBe("");
});

import { buildIssue, buildTask, TEST_NOW } from "../test/builders";
import { expect, test } from "./fixtures";
import { getRow, holdKey, pressKeys } from "./support/keyboard";

const issue = buildIssue({ question: "Why churn?" });
const subIssue = buildIssue({ question: "Which plan?", parentId: issue.id });
const tasks = ["Alpha", "Beta", "Gamma"].map((title) => buildTask({ title, issueId: issue.id }));
const records = [issue, subIssue, ...tasks];

const getCheckbox = (page, title) => page.getByRole("checkbox", { name: `Mark done: ${title}` });

test("Enter opens the task's editor", async ({ page, openApp }) => {
  await openApp({ records });

  await getRow(page, "Beta").press("Enter");

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Beta");
});

test("Space completes the task without opening it", async ({ page, openApp }) => {
  await openApp({ records, path: `/issue/${issue.id}` });

  await getRow(page, "Beta").press("Space");

  await expect(getCheckbox(page, "Beta")).toBeChecked();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("T moves the task to Today and keeps it selected", async ({ page, openApp }) => {
  await openApp({ records });

  await getRow(page, "Gamma").press("t");

  await expect(page.getByRole("checkbox").first()).toHaveAccessibleName(/Gamma/);
  await expect(getRow(page, "Gamma")).toBeFocused();
});

for (const key of ["Backspace", "Delete"]) {
  test(`holding ${key} drops one task`, async ({ page, openApp }) => {
    await openApp({ records });
    await getRow(page, "Alpha").focus();

    await holdKey(page, key, 3);

    await expect(page.getByRole("checkbox")).toHaveCount(2);
    await expect(getRow(page, "Beta")).toBeFocused();
  });
}

test("Space held until the row leaves does not act on the next row", async ({ page, openApp }) => {
  await openApp({ records });
  await getRow(page, "Alpha").focus();
  await page.keyboard.down("Space");
  await expect(getRow(page, "Beta")).toBeFocused();

  await holdKey(page, "Space", 2);

  await expect(getCheckbox(page, "Beta")).not.toBeChecked();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

for (const [key, expectedIndex] of [
  ["Alt+ArrowUp", 0],
  ["Alt+ArrowDown", 2],
]) {
  test(`${key} moves the task and keeps it selected`, async ({ page, openApp }) => {
    await openApp({ records });

    await getRow(page, "Beta").press(key);

    await expect(page.getByRole("checkbox").nth(expectedIndex)).toHaveAccessibleName(/Beta/);
    await expect(getRow(page, "Beta")).toBeFocused();
  });
}

test("ArrowLeft and ArrowRight collapse and expand an issue", async ({ page, openApp }) => {
  await openApp({ records, path: "/issues" });

  await getRow(page, "Why churn").press("ArrowLeft");
  await expect(getRow(page, "Which plan")).toBeHidden();

  await pressKeys(page, "ArrowRight");
  await expect(getRow(page, "Which plan")).toBeVisible();
});

test("Backspace drops an issue", async ({ page, openApp }) => {
  await openApp({ records, path: "/issues" });

  await getRow(page, "Which plan").press("Backspace");

  await expect(getRow(page, "Which plan")).toBeHidden();
});

test("Space completes a search result", async ({ page, openApp }) => {
  await openApp({ records, path: "/search" });
  await page.getByRole("searchbox").fill("beta");
  await getRow(page, "Beta").waitFor();

  await pressKeys(page, "ArrowDown", "Space");

  await expect(getRow(page, "Beta")).toContainText(/done/i);
});

test("Space reopens a task in Completed", async ({ page, openApp }) => {
  await openApp({ records: [buildTask({ title: "Delta", status: "done", doneAt: TEST_NOW })], path: "/completed" });
  await getRow(page, "Delta").waitFor();

  await pressKeys(page, "ArrowDown", "Space", "1");

  await expect(getCheckbox(page, "Delta")).not.toBeChecked();
});

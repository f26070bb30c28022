import { buildIssue, buildTask } from "../test/builders";
import { expect, test } from "./fixtures";
import { getRow, holdKey, pressKeys } from "./support/keyboard";
import { getDetailPane } from "./support/locators";

const issue = buildIssue({ question: "Why churn?" });
const records = [
  issue,
  buildTask({ title: "Alpha", issueId: issue.id, today: true }),
  buildTask({ title: "Beta", issueId: issue.id }),
  buildTask({ title: "Gamma" }),
];

const buildTasks = (length) => Array.from({ length }, (_, index) => buildTask({ title: `Task ${index}` }));

test("the arrow keys select rows and skip headings", async ({ page, openApp }) => {
  await openApp({ records });
  await getRow(page, "Gamma").waitFor();

  await pressKeys(page, "ArrowDown", "ArrowDown", "ArrowDown", "ArrowUp");

  await expect(getRow(page, "Beta")).toBeFocused();
});

test("ArrowDown continues past the mounted rows of 10,000", async ({ page, openApp }) => {
  await openApp({ records: buildTasks(10_000) });
  await getRow(page, "Task 0").focus();
  await expect(getRow(page, "Task 120")).toHaveCount(0);

  await holdKey(page, "ArrowDown", 119);

  await expect(getRow(page, "Task 120")).toBeFocused();
  await expect(getRow(page, "Task 120")).toBeInViewport({ ratio: 1 });
});

test("the arrow keys move between the capture field and the first row", async ({ page, openApp }) => {
  await openApp({ records, path: "/inbox" });

  await page.getByRole("textbox").press("ArrowDown");
  await expect(getRow(page, "Gamma")).toBeFocused();

  await pressKeys(page, "ArrowUp");
  await expect(page.getByRole("textbox")).toBeFocused();
});

test("the next row is selected after a click on a checkbox removes a row", async ({ page, openApp }) => {
  await openApp({ records });

  await page.getByRole("checkbox", { name: "Mark done: Beta" }).click();

  await expect(getRow(page, "Gamma")).toBeFocused();
});

test("the previous row is selected after the last row leaves", async ({ page, openApp }) => {
  await openApp({ records });

  await getRow(page, "Gamma").press("Backspace");

  await expect(getRow(page, "Beta")).toBeFocused();
});

test("a row that leaves does not take the focus from a field", async ({ page, openApp }) => {
  await openApp({ records: buildTasks(2), path: "/inbox" });

  await getRow(page, "Task 0").press("Space");
  await pressKeys(page, "n");

  await expect(getRow(page, "Task 0")).toBeHidden();
  await expect(page.getByRole("textbox")).toBeFocused();
});

test("the selection returns after the editor closes", async ({ page, openApp }) => {
  await openApp({ records });
  await getRow(page, "Beta").press("Enter");

  await page.getByRole("textbox", { name: "Title" }).press("Escape");

  await expect(getRow(page, "Beta")).toBeFocused();
});

test("the next row is selected after the editor drops a row", async ({ page, openApp }) => {
  await openApp({ records });
  await getRow(page, "Beta").press("Enter");

  await page.getByRole("dialog").getByRole("button", { name: "Drop" }).press("Enter");

  await expect(getRow(page, "Gamma")).toBeFocused();
});

test("the next row is selected after the row menu drops a row", async ({ page, openApp }) => {
  await openApp({ records });
  await getRow(page, "Beta").click({ button: "right" });

  await page.getByRole("menuitem", { name: "Drop" }).click();

  await expect(getRow(page, "Gamma")).toBeFocused();
});

test("ArrowRight enters the pane, and Escape returns to the selected row", async ({ page, openApp }) => {
  await openApp({ records, path: "/issues" });
  await getRow(page, "Why churn").press("Enter");
  await getRow(getDetailPane(page), "Alpha").waitFor();

  await pressKeys(page, "ArrowRight");
  await expect(getRow(getDetailPane(page), "Alpha")).toBeFocused();

  await pressKeys(page, "Escape");
  await expect(getRow(page, "Why churn")).toBeFocused();
});

test("without room for the pane, Escape returns from the issue to the selected row", async ({ page, openApp }) => {
  await page.setViewportSize({ width: 1000, height: 800 });
  await openApp({ records, path: "/issues" });
  await getRow(page, "Why churn").press("Enter");

  await getRow(page, "Alpha").press("Escape");

  await expect(getRow(page, "Why churn")).toBeFocused();
});

test("Tab leaves a long list for the pane after the selected row's controls", async ({ page, openApp }) => {
  await openApp({ records: [issue, ...buildTasks(200)], path: `/?issue=${issue.id}` });
  await getRow(page, "Task 1").focus();

  await pressKeys(page, "Tab", "Tab", "Tab");

  await expect(getDetailPane(page).getByRole("button").first()).toBeFocused();
});

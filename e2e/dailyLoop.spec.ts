import { buildIssue, buildTask } from "../test/builders";
import { expect, PHONE_VIEWPORT, test } from "./fixtures";
import { getCaptureField } from "./support/inbox";
import { getButton } from "./support/locators";

test.use({ viewport: PHONE_VIEWPORT });

const openTab = (page, name) => page.getByRole("tab", { name, exact: true }).click();

async function createIssue(page, { question, hypothesis = "", leverageButton }) {
  await getButton(page, "New").click();
  await page.getByRole("textbox", { name: "Question" }).fill(question);
  await page.getByRole("textbox", { name: "Hypothesis" }).fill(hypothesis);
  await getButton(page, leverageButton).click();
  await getButton(page, "Save").click();
}

async function createTask(page, question, title) {
  await getButton(page, `Add to “${question}”`).click();
  await page.getByRole("menuitem", { name: "Task" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.keyboard.press("Enter");
}

test("the daily loop works from an empty app and survives a reload", async ({ page, openApp }) => {
  const checkboxes = page.getByRole("checkbox");
  await openApp();

  await test.step("write two questions with a task each", async () => {
    await getButton(page, "Open Issues").click();
    await createIssue(page, { question: "Which logo?", leverageButton: "Lower leverage" });
    await createIssue(page, { question: "Why churn?", hypothesis: "No import.", leverageButton: "Raise leverage" });
    await createTask(page, "Which logo?", "Sketch logos");
    await createTask(page, "Why churn?", "Interview users");
  });

  await test.step("GO lists the tasks in impact order", async () => {
    await openTab(page, "GO");
    await expect(checkboxes.nth(0)).toHaveAccessibleName("Mark done: Interview users, for question Why churn?");
    await expect(checkboxes.nth(1)).toHaveAccessibleName("Mark done: Sketch logos, for question Which logo?");
  });

  await test.step("complete the last task of a question and answer it", async () => {
    await checkboxes.first().click();
    await expect(page.getByRole("heading", { name: "Did the question change?" })).toBeVisible();
    await getButton(page, "Mark answered").click();
    const conclusionField = page.getByRole("textbox", { name: "Conclusion" });
    await expect(conclusionField).toHaveValue("No import.");
    await conclusionField.fill("The importer is hidden.");
    await getButton(page, "Confirm").click();
    await expect(checkboxes).toHaveCount(1);
  });

  await test.step("turn a captured thought into an issue", async () => {
    await openTab(page, "Inbox");
    await getCaptureField(page).fill("Call supplier");
    await page.keyboard.press("Enter");
    await page.getByRole("button", { name: "What's the question?" }).click();
    await getButton(page, "New issue from this").click();
    await page.getByRole("textbox", { name: "Question", exact: true }).fill("Why the delays?");
    await getButton(page, "Save").click();
    await expect(page.getByRole("heading", { name: "Inbox clear" })).toBeVisible();
  });

  await test.step("find everything after a reload", async () => {
    await page.reload();
    await openTab(page, "GO");
    await expect(checkboxes).toHaveCount(2);
    await expect(checkboxes.first()).toHaveAccessibleName("Mark done: Call supplier, for question Why the delays?");
    await openTab(page, "Issues");
    await openTab(page, "Answered");
    await expect(page.getByText("The importer is hidden.")).toBeVisible();
  });
});

test("the finding of an issue's last task can be typed before the change prompt is answered", async ({
  page,
  openApp,
}) => {
  const issue = buildIssue();
  await openApp({ records: [issue, buildTask({ issueId: issue.id })] });
  await page.getByRole("checkbox").click();

  await getButton(page, "Add finding").click();
  await expect(page.getByRole("textbox", { name: "Finding" })).toBeFocused();
  await page.keyboard.type("9 of 14 never imported");
  await getButton(page, "Save").click();
  await getButton(page, "Mark answered").click();

  await expect(page.getByText("9 of 14 never imported")).toBeVisible();
});

test("a mouse swipe drops a task without opening its editor", async ({ page, openApp }) => {
  await openApp({ records: [buildTask({ title: "Tidy the wiki" })] });
  const { y } = await getButton(page, "Tidy the wiki").boundingBox();

  await page.mouse.move(310, y + 20);
  await page.mouse.down();
  await page.mouse.move(40, y + 20, { steps: 15 });
  await page.mouse.up();

  await expect(page.getByRole("heading", { name: "No open moves" })).toBeVisible();
  await expect(page).toHaveURL("/");
});

test("a right click opens the row menu", async ({ page, openApp }) => {
  await openApp({ records: [buildTask({ title: "Tidy the wiki" })] });

  await getButton(page, "Tidy the wiki").click({ button: "right" });

  await expect(page.getByRole("menuitem", { name: "Do today" })).toBeVisible();
});

import { buildIssue, buildTask, TEST_NOW } from "../test/builders";
import { expect, PHONE_VIEWPORT, test } from "./fixtures";
import { pressKeys } from "./support/keyboard";
import { getButton, getTitle } from "./support/locators";

const issue = buildIssue({ question: "Should we charge per seat?", leverage: 4 });
const otherIssue = buildIssue({ question: "Is the importer hard to find?" });
const tasks = ["Call supplier", "Tidy the wiki", "Renew passport"].map((title) => buildTask({ title }));
const records = [issue, otherIssue, ...tasks];

const getHypothesisField = (page) => page.getByRole("textbox", { name: `Hypothesis: ${issue.question}` });

test("a whole review survives a reload in the middle", async ({ page, openApp }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await openApp({ records, path: "/review", now: TEST_NOW });
  await getButton(page, "Start review").click();
  await getButton(page, "Link: Call supplier").click();
  await page.getByRole("dialog").getByText(issue.question).click();
  await getButton(page, "Drop: Tidy the wiki").click();
  await getButton(page, "Next").click();
  await getHypothesisField(page).fill("Small teams would pay more.");
  await getButton(page, "Next").click();
  await page.getByRole("checkbox", { name: issue.question }).click();
  await getButton(page, "Back").click();
  await expect(getHypothesisField(page)).toBeVisible();

  await page.reload();

  await expect(getHypothesisField(page)).toHaveValue("Small teams would pay more.");
  await getButton(page, "Next").click();
  await expect(page.getByRole("checkbox", { name: issue.question })).toBeChecked();
  await getButton(page, "Next").click();
  await expect(getButton(page, "Restore: Tidy the wiki")).toBeVisible();
  await getButton(page, "Finish").click();
  await getButton(page, "Done").click();
  await expect(page.getByRole("heading", { name: "Next week · 18–24 January" })).toBeVisible();
  await expect(page.getByText("1 linked, 1 dropped")).toBeVisible();
});

test("a whole review works by keyboard alone", async ({ page, openApp }) => {
  await openApp({ records, path: "/weekly-review", now: TEST_NOW });

  await expect(getTitle(page, "Floating tasks")).toBeFocused();
  await pressKeys(page, "Tab", "Space");
  await expect(page.getByRole("switch", { name: "Keep all" })).toBeChecked();
  await pressKeys(page, "ControlOrMeta+Enter");

  await expect(getTitle(page, "Revisit questions")).toBeFocused();
  await pressKeys(page, "Tab", "Tab");
  await page.keyboard.type("not now");
  await expect(getHypothesisField(page)).toHaveValue("not now");
  await pressKeys(page, "ControlOrMeta+Enter");

  await expect(getTitle(page, "Choose focus")).toBeFocused();
  await pressKeys(page, "Tab", "Space", "Tab", "Tab", "Tab", "Enter");

  await expect(getTitle(page, "Dropped log")).toBeFocused();
  await pressKeys(page, "Tab", "Tab", "Enter");

  await expect(getTitle(page, "Review complete")).toBeFocused();
  await pressKeys(page, "Tab", "Enter", "Escape");
  await expect(page).toHaveURL("/review");
  await expect(getButton(page, issue.question)).toHaveCount(2);
});

test("Tab continues at the next task after a drop", async ({ page, openApp }) => {
  await openApp({ records, path: "/weekly-review" });

  await getButton(page, "Drop: Tidy the wiki").press("Enter");
  await pressKeys(page, "Tab");

  await expect(getButton(page, "Link: Renew passport")).toBeFocused();
});

test("Tab continues at the next task after a link", async ({ page, openApp }) => {
  await openApp({ records, path: "/weekly-review" });
  await getButton(page, "Link: Tidy the wiki").press("Enter");

  await page.getByRole("dialog").getByRole("button", { name: issue.question }).press("Enter");
  await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(0);
  await pressKeys(page, "Tab");

  await expect(getButton(page, "Link: Renew passport")).toBeFocused();
});

test("Escape closes a dialog without closing the review", async ({ page, openApp }) => {
  await openApp({ records, path: "/weekly-review" });
  await getButton(page, "Link: Call supplier").press("Enter");
  await expect(page.getByRole("dialog")).toBeVisible();

  await pressKeys(page, "Escape");

  await expect(getButton(page, "Link: Call supplier")).toBeFocused();
});

test("a reloaded summary still closes to a finished review", async ({ page, openApp }) => {
  await openApp({ path: "/weekly-review" });
  for (const name of ["Next", "Next", "Next", "Finish"]) {
    await getButton(page, name).click();
  }
  await expect(page).toHaveURL(/reviewId=/);

  await page.reload();
  await getButton(page, "Done").click();
  await getButton(page, "Review again").click();

  await expect(getTitle(page, "Floating tasks")).toBeVisible();
});

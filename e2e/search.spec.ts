import { buildIssue, buildTask } from "../test/builders";
import { expect, test } from "./fixtures";

const issue = buildIssue({ hypothesis: "They never import their own data." });
const records = [issue, buildTask({ title: "Visit the café" })];

test("typing right after opening Search lists the matches and keeps the focus", async ({ page, openApp }) => {
  await openApp({ path: "/search", records });
  await expect(page.getByRole("searchbox")).toBeFocused();

  await page.keyboard.type("CAFE");

  await expect(page.getByRole("button", { name: "Visit the café" })).toBeVisible();
  await expect(page.getByRole("searchbox")).toBeFocused();
});

test("Back from a result returns to the same query", async ({ page, openApp }) => {
  await openApp({ path: "/search", records });
  await page.getByRole("searchbox").fill("import");
  await page.getByRole("button", { name: issue.question }).click();
  await expect(page).toHaveURL(`/issue/${issue.id}`);

  await page.goBack();

  await expect(page.getByRole("searchbox")).toHaveValue("import");
});

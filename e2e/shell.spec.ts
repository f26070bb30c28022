import { buildIssue } from "../test/builders";
import { expect, test } from "./fixtures";
import { getDetailPane, getSidebarItem } from "./support/locators";

test("a sidebar section has its own URL and title", async ({ page, openApp }) => {
  await openApp();

  await getSidebarItem(page, "Inbox").click();

  await expect(page).toHaveURL("/inbox");
  await expect(page).toHaveTitle("Inbox · Toido");
});

test("the browser's Back button returns to the previous section", async ({ page, openApp }) => {
  await openApp();
  await getSidebarItem(page, "Issues").click();
  await expect(page).toHaveURL("/issues");
  await getSidebarItem(page, "Review").click();
  await expect(page).toHaveURL("/review");

  await page.goBack();

  await expect(page.getByRole("heading", { name: "Issues", level: 1 })).toBeVisible();
});

test("an unselected tab is not rendered, so its controls leave the Tab order", async ({ page, openApp }) => {
  await openApp();

  await getSidebarItem(page, "Inbox").click();

  await expect(page.getByRole("heading", { name: "GO", level: 1, includeHidden: true })).toBeHidden();
});

test("the detail pane stays visible when the window narrows", async ({ page, openApp }) => {
  const issue = buildIssue();
  await openApp({ records: [issue], path: `/issues?issue=${issue.id}` });

  await page.setViewportSize({ width: 1000, height: 800 });

  await expect(page.getByRole("heading", { name: "Issues", exact: true })).toBeHidden();
  await expect(getDetailPane(page)).toBeVisible();
});

test("closing a deep-linked detail pane removes the issue from the URL", async ({ page, openApp }) => {
  const issue = buildIssue();
  await openApp({ records: [issue], path: `/issues?issue=${issue.id}` });

  await page.getByRole("button", { name: "Close" }).click();

  await expect(page).toHaveURL("/issues");
});

test("Escape closes the detail pane", async ({ page, openApp }) => {
  const issue = buildIssue();
  await openApp({ records: [issue], path: `/?issue=${issue.id}` });
  await expect(getDetailPane(page)).toBeVisible();

  await page.keyboard.press("Escape");

  await expect(getDetailPane(page)).toBeHidden();
});

test("the back bar leaves no parameter of a deep link in the URL", async ({ page, openApp }) => {
  const issue = buildIssue();
  await openApp({ records: [issue], path: `/issue/${issue.id}` });

  await page.getByRole("button", { name: "Back to GO" }).click();

  await expect(page).toHaveURL("/");
});

test("the document's lang follows the language setting", async ({ page, openApp }) => {
  await openApp({ settings: { language: "ja" } });

  await expect(page.locator("html")).toHaveAttribute("lang", "ja");
});

test("the system theme follows the device while the app is open", async ({ page, openApp }) => {
  await openApp();

  await page.emulateMedia({ colorScheme: "dark" });

  await expect(page.getByRole("navigation")).toHaveCSS("background-color", "rgb(24, 24, 27)");
});

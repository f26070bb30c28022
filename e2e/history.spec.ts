import { buildIssue } from "../test/builders";
import { expect, test } from "./fixtures";
import { getCaptureField } from "./support/inbox";
import { openSection } from "./support/sections";

const issue = buildIssue();

test("Back and Forward retrace sections and the screens between them", async ({ page, openApp }) => {
  const names = ["GO", "Issues", "Settings", "Inbox", "Search", "Review"];
  await openApp();
  for (const name of names.slice(1)) {
    await openSection(page, name);
  }

  for (const name of names.toReversed().slice(1)) {
    await page.goBack();
    await expect(page).toHaveTitle(`${name} · Toido`);
  }
  for (const name of names.slice(1)) {
    await page.goForward();
    await expect(page).toHaveTitle(`${name} · Toido`);
  }
});

test("Back returns from a section to a deep-linked screen", async ({ page, openApp }) => {
  await openApp({ path: `/issue/${issue.id}`, records: [issue] });
  await openSection(page, "Inbox");
  await expect(page).toHaveURL("/inbox");

  await page.goBack();

  await expect(page.getByRole("heading", { name: issue.question })).toBeVisible();
});

test("Back works after a reload", async ({ page, openApp }) => {
  await openApp({ path: "/issues" });
  await openSection(page, "Settings");
  await page.reload();
  await expect(page).toHaveTitle("Settings · Toido");

  await page.goBack();

  await expect(page.getByRole("heading", { name: "Issues", level: 1 })).toBeVisible();
});

test("a section keeps its typed text during a visit to Settings", async ({ page, openApp }) => {
  await openApp({ path: "/inbox" });
  await getCaptureField(page).fill("Half a thought");

  await openSection(page, "Settings");
  await openSection(page, "Inbox");

  await expect(getCaptureField(page)).toHaveValue("Half a thought");
});

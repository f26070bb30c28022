import type { Page } from "@playwright/test";

import { buildIssue, buildTask } from "../test/builders";
import { expect, test } from "./fixtures";

const ISSUE = buildIssue({ id: "7b1f6c1e-52a4-4c0e-9d53-0a6a4f1f2c11" });

const TITLES_BY_PATH = {
  "/": "GO",
  "/issues": "Issues",
  "/inbox": "Inbox",
  "/review": "Review",
  [`/issue/${ISSUE.id}`]: "Issue",
  "/search": "Search",
  "/completed": "Completed",
  "/dropped": "Dropped log",
  "/weekly-review": "Weekly Review",
  "/onboarding?replay=true": "Guide",
  "/settings": "Settings",
  "/settings/account": "Account",
  "/settings/backup": "Export and import",
  "/settings/privacy": "Privacy",
  "/settings/rejected-changes": "Rejected changes",
  "/settings/replaced-text": "Replaced text",
  "/issue-editor": "New issue",
  "/task-editor": "New task",
  "/paste-list": "Paste a list",
  "/account/sign-in": "Sign in",
  "/account/create": "Create account",
  "/no/such/page": "This page isn’t here",
};

test.use({ serviceWorkers: "allow" });

function recordWarnings(page: Page) {
  const warnings: string[] = [];
  page.on("console", (message) => message.type() === "warning" && warnings.push(message.text()));
  return warnings;
}

for (const [path, title] of Object.entries(TITLES_BY_PATH)) {
  test(`a deep link to ${path} has the title "${title}" and logs no warning`, async ({ page, openApp }) => {
    const warnings = recordWarnings(page);

    await openApp({ path, records: [ISSUE, buildTask({ issueId: ISSUE.id }), buildTask()] });

    await expect(page).toHaveTitle(`${title} · Toido`);
    await expect(page).toHaveURL(path);
    expect(warnings).toEqual([]);
  });
}

test("completing a task logs no warning", async ({ page, openApp }) => {
  const warnings = recordWarnings(page);
  await openApp({ records: [buildTask()] });

  await page.getByRole("checkbox").click();

  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  expect(warnings).toEqual([]);
});

test("closing an editor restores the title of the screen below it", async ({ page, openApp }) => {
  await openApp({ path: "/task-editor" });

  await page.getByRole("button", { name: "Cancel" }).click();

  await expect(page).toHaveTitle("GO · Toido");
});

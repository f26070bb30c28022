import type { Page } from "@playwright/test";

import { buildIssue, buildTask, TEST_NOW } from "../test/builders";
import { expect, test } from "./fixtures";
import { captureTask, getCaptureField } from "./support/inbox";
import { waitForServiceWorker } from "./support/serviceWorker";
import { setWritesFailing } from "./support/storageFaults";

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

async function openSection(page: Page, name: string) {
  await page.getByRole("navigation").getByRole("button", { name }).click();
  await expect(page).toHaveTitle(`${name} · Toido`);
}

/** Starts to close the page, declines the dialog that follows and returns its type. */
async function attemptClose(page: Page) {
  const dialogEvent = page.waitForEvent("dialog");
  await page.close({ runBeforeUnload: true });
  const dialog = await dialogEvent;
  await dialog.dismiss();
  return dialog.type();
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
  await openApp({ path: `/issue/${ISSUE.id}`, records: [ISSUE] });
  await openSection(page, "Inbox");
  await expect(page).toHaveURL("/inbox");

  await page.goBack();

  await expect(page.getByRole("heading", { name: ISSUE.question })).toBeVisible();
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

test("closing the window with an edited form asks first", async ({ page, openApp }) => {
  await openApp({ path: "/task-editor" });
  await page.getByRole("textbox", { name: "Title" }).pressSequentially("Draft");

  expect(await attemptClose(page)).toBe("beforeunload");
});

test("closing the window with text in the capture field asks first", async ({ page, openApp }) => {
  await openApp({ path: "/inbox" });
  await getCaptureField(page).pressSequentially("Draft");

  expect(await attemptClose(page)).toBe("beforeunload");
});

test("closing the window with an edited conclusion asks first", async ({ page, openApp }) => {
  await openApp({ path: `/issue/${ISSUE.id}`, records: [ISSUE] });
  await page.getByRole("button", { name: "Answered" }).click();
  await page.getByRole("dialog").getByRole("textbox").pressSequentially("Draft");

  expect(await attemptClose(page)).toBe("beforeunload");
});

test("closing an editor restores the title of the screen below it", async ({ page, openApp }) => {
  await openApp({ path: "/task-editor" });

  await page.getByRole("button", { name: "Cancel" }).click();

  await expect(page).toHaveTitle("GO · Toido");
});

test("closing the window with an unsaved change asks first", async ({ page, openApp }) => {
  await openApp({ path: "/inbox" });
  await setWritesFailing(page, true);
  await captureTask(page, "Not saved yet");
  await expect(page.getByText("Changes not saved")).toBeVisible();

  expect(await attemptClose(page)).toBe("beforeunload");
});

test.describe("without the app bundle", () => {
  test.use({ serviceWorkers: "block" });

  for (const [theme, colorScheme, expectedColor] of [
    ["dark", "light", "rgb(18, 18, 20)"],
    ["light", "dark", "rgb(247, 244, 238)"],
    ["system", "dark", "rgb(18, 18, 20)"],
  ] as const) {
    test(`the ${theme} theme colors the page of a ${colorScheme} device`, async ({ page, openApp }) => {
      await page.emulateMedia({ colorScheme });
      await openApp({ settings: { theme } });
      await page.route("**/_expo/**", (route) => route.fulfill({ contentType: "text/javascript", body: "" }));

      await page.reload();

      await expect(page.locator("html")).toHaveCSS("background-color", expectedColor);
      await expect(page.locator('meta[name="theme-color"]')).toHaveAttribute("content", expectedColor);
    });
  }
});

test("theme-color follows the theme while the app is open", async ({ page, openApp }) => {
  await openApp();

  await page.emulateMedia({ colorScheme: "dark" });

  await expect(page.locator('meta[name="theme-color"]')).toHaveAttribute("content", "#121214");
});

test("20,000 records exist after a reload", async ({ page, openApp }) => {
  const records = Array.from({ length: 19_999 }, (_, index) => buildTask({ title: `Task ${index}` }));
  await openApp({ path: "/inbox", records, now: TEST_NOW });
  await captureTask(page, "The last of 20,000");

  await page.reload();

  await expect(page.getByRole("checkbox", { name: "The last of 20,000" })).toBeVisible();
  await openSection(page, "GO");
  await expect(page.getByText(/^20,?000$/).filter({ visible: true })).toBeVisible();
});

test("signed out, two minutes of use make no request", async ({ page, context, openApp }) => {
  await openApp({ path: "/inbox", now: TEST_NOW });
  await waitForServiceWorker(page);
  const requestedUrls: string[] = [];
  context.on("request", (request) => requestedUrls.push(request.url()));

  await captureTask(page, "Stay local");
  for (const name of ["GO", "Issues", "Review", "Settings"]) {
    await openSection(page, name);
    await page.clock.runFor(30_000);
  }

  expect(requestedUrls).toEqual([]);
});

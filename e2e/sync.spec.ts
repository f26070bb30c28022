import { buildIssue } from "../test/builders";
import { expect, PHONE_VIEWPORT, test } from "./fixtures";
import { DESKTOP_VIEWPORT } from "./screens/viewports";
import { createAccount, getSyncBadge, submitSignIn, waitUntilSynced } from "./support/accounts";
import { getCaptureField } from "./support/inbox";
import { getButton } from "./support/locators";

/** Longer than the 15 s between two polls. */
const POLL_TIMEOUT = { timeout: 30_000 };

test.use({ expectedErrorPattern: /ERR_INTERNET_DISCONNECTED/ });

async function openSignedInDevice(openSecondDevice, credentials) {
  const page = await openSecondDevice({}, { viewport: DESKTOP_VIEWPORT });
  await submitSignIn(page, credentials);
  await waitUntilSynced(page);
  return page;
}

async function rewriteHypothesis(page, issue, hypothesis) {
  await getButton(page, "Issues").click();
  await page.getByText(issue.question).click();
  await getButton(page, "Edit").click();
  await page.getByRole("textbox", { name: "Hypothesis" }).fill(hypothesis);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("acceptance check 10: offline tasks reach a second device", async ({
  page,
  context,
  openApp,
  openSecondDevice,
}) => {
  const titles = ["Book the room", "Call the supplier", "Draft the survey"];
  await page.setViewportSize(PHONE_VIEWPORT);
  await openApp();
  const otherPage = await openSignedInDevice(openSecondDevice, await createAccount(page));
  await page.getByRole("tab", { name: "Inbox" }).click();
  await context.setOffline(true);
  for (const title of titles) {
    await getCaptureField(page).fill(title);
    await page.keyboard.press("Enter");
  }
  await expect(getSyncBadge(page)).toHaveText("3");
  await expect(getSyncBadge(page)).toHaveAccessibleName("Sync status: Offline · 3 changes waiting");

  await context.setOffline(false);

  await waitUntilSynced(page);
  await expect(getSyncBadge(page)).toHaveText("");
  for (const title of titles) {
    await expect(otherPage.getByText(title)).toBeVisible(POLL_TIMEOUT);
  }
});

test("restores text that another device replaced, on both devices", async ({
  page,
  context,
  openApp,
  openSecondDevice,
}) => {
  const issue = buildIssue();
  await openApp({ records: [issue] });
  const otherPage = await openSignedInDevice(openSecondDevice, await createAccount(page));
  await context.setOffline(true);
  await rewriteHypothesis(page, issue, "Written offline");
  await rewriteHypothesis(otherPage, issue, "Written later");
  await waitUntilSynced(otherPage);
  await context.setOffline(false);

  await page.getByRole("button", { name: "Compare" }).click();
  await page.getByRole("button", { name: "Restore: Written offline" }).click();

  await expect(page.getByText("No replaced text")).toBeVisible();
  await expect(otherPage.getByText("Written offline").first()).toBeVisible(POLL_TIMEOUT);
});

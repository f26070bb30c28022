import { chromium, type Page } from "@playwright/test";

import { buildIssue } from "../test/builders";
import { expect, test as baseTest } from "./fixtures";
import { captureTask } from "./support/inbox";
import { startDeploymentProxy, waitForServiceWorker, type DeploymentProxy } from "./support/serviceWorker";
import { setWritesFailing } from "./support/storageFaults";

const test = baseTest.extend<object, { server: DeploymentProxy }>({
  server: [
    async ({ server }, provide) => {
      const proxy = await startDeploymentProxy(server);
      await provide(proxy);
      await proxy.stop();
    },
    { scope: "worker" },
  ],
});

test.use({ serviceWorkers: "allow" });

const getUpdateNotice = (page: Page) => page.getByText("A new version is ready");

async function downloadNewVersion(page: Page, server: DeploymentProxy) {
  await waitForServiceWorker(page);
  const version = server.deployNewVersion();
  await page.reload();
  await getUpdateNotice(page).waitFor();
  return version;
}

test("Chromium finds no installability error", async ({ server, launchOptions }, testInfo) => {
  // An incognito profile, which every other test uses, cannot install an app.
  const context = await chromium.launchPersistentContext(testInfo.outputPath("profile"), launchOptions);
  const page = await context.newPage();
  await page.goto(server.url);
  const session = await context.newCDPSession(page);

  const { installabilityErrors } = await session.send("Page.getInstallabilityErrors");
  await context.close();

  expect(installabilityErrors).toEqual([]);
});

test("the app starts offline on a deep link, with its fonts", async ({ page, context, openApp }) => {
  const issue = buildIssue();
  await openApp({ records: [issue] });
  await waitForServiceWorker(page);
  await (await context.newCDPSession(page)).send("Network.clearBrowserCache");
  await context.setOffline(true);

  await page.goto(`/issue/${issue.id}`);

  await expect(page.getByRole("heading", { name: issue.question })).toBeVisible();
  const fontStatuses = await page.evaluate(() => [...document.fonts].map((font) => font.status));
  expect(new Set(fontStatuses)).toEqual(new Set(["loaded"]));
});

test.describe("the API", () => {
  test.use({ expectedErrorPattern: /status of 40[14]/ });

  for (const apiPath of ["/sync/pull", "/auth/session", "/health"]) {
    test(`a request for ${apiPath} is neither answered nor cached by the worker`, async ({ page, openApp }) => {
      await openApp();
      await waitForServiceWorker(page);
      const response = page.waitForResponse(apiPath);

      await page.evaluate((url) => fetch(url).then((result) => result.text()), apiPath);

      expect((await response).fromServiceWorker()).toBe(false);
      expect(await page.evaluate((url) => caches.match(url), apiPath)).toBeUndefined();
    });
  }

  test("a navigation to the API reaches the server", async ({ page, openApp }) => {
    await openApp();
    await waitForServiceWorker(page);

    const response = await page.goto("/health");

    expect(response?.headers()["content-type"]).toContain("application/json");
  });
});

test("the first installation of the worker offers no update", async ({ page, openApp }) => {
  await openApp();

  await waitForServiceWorker(page);

  await expect(getUpdateNotice(page)).toBeHidden();
});

test("Reload starts the new version with the latest change", async ({ page, openApp, server }) => {
  await openApp({ path: "/inbox" });
  const version = await downloadNewVersion(page, server);
  await captureTask(page, "Before the update");

  await page.getByRole("button", { name: "Reload" }).click();

  await expect(page.locator("body")).toHaveAttribute("data-version", version);
  await expect(page.getByRole("checkbox", { name: "Before the update" })).toBeVisible();
  await expect(getUpdateNotice(page)).toBeHidden();
});

test("the update is offered again after an ordinary reload", async ({ page, openApp, server }) => {
  await openApp();
  await downloadNewVersion(page, server);

  await page.reload();

  await expect(getUpdateNotice(page)).toBeVisible();
});

test("the update is not offered while a change is unsaved", async ({ page, openApp, server }) => {
  await openApp({ path: "/inbox" });
  await downloadNewVersion(page, server);
  await setWritesFailing(page, true);

  await captureTask(page, "Not saved yet");

  await expect(page.getByText("Changes not saved")).toBeVisible();
  await expect(getUpdateNotice(page)).toBeHidden();
});

import { buildTask, TEST_NOW } from "../test/builders";
import { expect, test } from "./fixtures";
import { captureTask } from "./support/inbox";
import { openSection } from "./support/sections";
import { waitForServiceWorker } from "./support/serviceWorker";

test.use({ serviceWorkers: "allow" });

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

import type { Page } from "@playwright/test";

import { DATABASE_NAME, OBJECT_STORE_NAME } from "../src/platform/indexedDbNames";
import { SAVE_RETRY_DELAY_MS } from "../src/state/saveListeners";
import { expect, test } from "./fixtures";
import { captureTask, getCaptureField } from "./support/inbox";
import { setWritesFailing } from "./support/storageFaults";

const getNotice = (page: Page) => page.getByRole("heading", { name: "Toido is open in another window" });
const getTask = (page: Page, title: string) => page.getByRole("checkbox", { name: title });

async function openSecondWindow(page: Page) {
  const secondPage = await page.context().newPage();
  await secondPage.goto("/inbox");
  await expect(getNotice(secondPage)).toBeVisible();
  return secondPage;
}

async function takeOwnership(page: Page) {
  await page.getByRole("button", { name: "Use here" }).click();
  await expect(getNotice(page)).toBeHidden();
}

/** Stops every script of `page`, and returns a function that resumes them. */
async function freezePage(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send("Debugger.enable");
  await session.send("Debugger.pause");
  return () => session.send("Debugger.disable");
}

/** Returns every stored value as one text. IndexedDB runs the read after every write that `page` has started. */
function readStoredText(page: Page) {
  return page.evaluate(
    ([databaseName, storeName]) =>
      new Promise<string>((resolve) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onsuccess = () => {
          const readRequest = openRequest.result.transaction(storeName).objectStore(storeName).getAll();
          readRequest.onsuccess = () => resolve(readRequest.result.join());
        };
      }),
    [DATABASE_NAME, OBJECT_STORE_NAME],
  );
}

for (const hasWebLocks of [true, false]) {
  test.describe(hasWebLocks ? "with Web Locks" : "without Web Locks, as on plain http", () => {
    test.beforeEach(async ({ context, openApp }) => {
      if (!hasWebLocks) {
        await context.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, "locks"));
      }
      await openApp({ path: "/inbox" });
    });

    test("tasks added in two windows both exist after a reload", async ({ page }) => {
      const secondPage = await openSecondWindow(page);
      await captureTask(page, "From the first window");
      await takeOwnership(secondPage);
      await captureTask(secondPage, "From the second window");

      await page.reload();

      await expect(getTask(page, "From the first window")).toBeVisible();
      await expect(getTask(page, "From the second window")).toBeVisible();
    });

    test("Use here gives the data to that window, not to one that has waited longer", async ({ page }) => {
      const secondPage = await openSecondWindow(page);
      const thirdPage = await openSecondWindow(page);

      await takeOwnership(thirdPage);

      await expect(getNotice(page)).toBeVisible();
      await expect(getNotice(secondPage)).toBeVisible();
    });

    test("a waiting window takes over when the owner closes", async ({ page }) => {
      const secondPage = await openSecondWindow(page);

      await page.close({ runBeforeUnload: true });

      await expect(getCaptureField(secondPage)).toBeVisible();
    });

    test("the owner still owns the data after a reload while another window waits", async ({ page }) => {
      const secondPage = await openSecondWindow(page);

      await page.reload();

      await expect(getCaptureField(page)).toBeVisible();
      await expect(getNotice(secondPage)).toBeVisible();
    });
  });
}

test("the owner refuses the handover while it cannot save a change", async ({ page, openApp }) => {
  await openApp({ path: "/inbox" });
  await setWritesFailing(page, true);
  await captureTask(page, "Not saved yet");
  const secondPage = await openSecondWindow(page);

  await secondPage.getByRole("button", { name: "Use here" }).click();

  await expect(secondPage.getByRole("alert")).toContainText("changes that aren’t saved yet");
  await expect(getTask(page, "Not saved yet")).toBeVisible();
});

test("the handover includes a change whose first write failed", async ({ page, openApp }) => {
  await openApp({ path: "/inbox" });
  const secondPage = await openSecondWindow(page);
  await setWritesFailing(page, true);
  await captureTask(page, "Saved late");
  await expect(page.getByText("Changes not saved")).toBeVisible();
  await setWritesFailing(page, false);

  await takeOwnership(secondPage);

  await expect(getTask(secondPage, "Saved late")).toBeVisible();
});

test("an open editor keeps its draft until its window owns the data again", async ({ page, openApp }) => {
  await openApp({ path: "/task-editor" });
  await page.getByRole("textbox", { name: "Title" }).fill("Half a thought");
  await takeOwnership(await openSecondWindow(page));

  await takeOwnership(page);

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Half a thought");
});

test("keys operate the notice, not the editor that it hides", async ({ page, openApp }) => {
  await openApp({ path: "/task-editor" });
  await takeOwnership(await openSecondWindow(page));
  await expect(getNotice(page)).toBeVisible();

  await page.keyboard.press("Escape");
  await page.keyboard.press("Tab");
  await page.keyboard.press("Enter");

  await expect(page.getByRole("dialog", { name: "New task" })).toBeVisible();
});

test("a frozen owner loses the data after a timeout and writes nothing when it resumes", async ({ page, openApp }) => {
  await openApp({ path: "/inbox", now: new Date() });
  await setWritesFailing(page, true);
  await captureTask(page, "Written too late");
  const secondPage = await openSecondWindow(page);
  const resumePage = await freezePage(page);
  await takeOwnership(secondPage);

  await resumePage();
  await setWritesFailing(page, false);
  await page.clock.runFor(SAVE_RETRY_DELAY_MS);

  await expect(page.getByText("Some changes you made here aren’t saved yet")).toBeVisible();
  expect(await readStoredText(page)).not.toContain("Written too late");
});

test("a frozen owner saves its unsaved change once it owns the data again", async ({ page, openApp }) => {
  await openApp({ path: "/inbox" });
  await setWritesFailing(page, true);
  await captureTask(page, "From the frozen window");
  const secondPage = await openSecondWindow(page);
  const resumePage = await freezePage(page);
  await takeOwnership(secondPage);
  await captureTask(secondPage, "From the second window");
  await resumePage();
  await setWritesFailing(page, false);

  await takeOwnership(page);
  await secondPage.reload();

  await expect(getTask(secondPage, "From the frozen window")).toBeVisible();
  await expect(getTask(secondPage, "From the second window")).toBeVisible();
});

test("the notice is in the language of the settings", async ({ context, openApp }) => {
  await openApp({ settings: { language: "ja" } });
  const secondPage = await context.newPage();

  await secondPage.goto("/");

  await expect(secondPage.getByRole("button", { name: "ここで使う" })).toBeVisible();
});

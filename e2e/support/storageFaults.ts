import type { Page } from "@playwright/test";

/** Makes the app's IndexedDB transactions in `page` abort, as they do on a full disk, or commit again. */
export async function setWritesFailing(page: Page, isFailing: boolean): Promise<void> {
  await page.evaluate((shouldAbort) => {
    const prototype: Record<"commit" | "abort", unknown> & { originalCommit?: unknown } = IDBTransaction.prototype;
    prototype.originalCommit ??= prototype.commit;
    prototype.commit = shouldAbort ? prototype.abort : prototype.originalCommit;
  }, isFailing);
}

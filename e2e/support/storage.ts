import type { BrowserContext } from "@playwright/test";

import { DATABASE_NAME, OBJECT_STORE_NAME } from "../../src/platform/indexedDbNames";

/** Writes `pairs` to the app's IndexedDB, from a blank page of the context's `baseURL`. Call it before the app opens. */
export async function writeStoredValues(context: BrowserContext, pairs: [key: string, value: string][]): Promise<void> {
  const page = await context.newPage();
  await page.route("**/*", (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto("/");
  await page.evaluate(
    (input) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open(input.databaseName);
        request.onupgradeneeded = () => request.result.createObjectStore(input.objectStoreName);
        request.onerror = reject;
        request.onsuccess = () => {
          const transaction = request.result.transaction(input.objectStoreName, "readwrite");
          input.pairs.forEach(([key, value]) => transaction.objectStore(input.objectStoreName).put(value, key));
          transaction.oncomplete = () => resolve(undefined);
          transaction.onabort = reject;
        };
      }),
    { databaseName: DATABASE_NAME, objectStoreName: OBJECT_STORE_NAME, pairs },
  );
  await page.close();
}

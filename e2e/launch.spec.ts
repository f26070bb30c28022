import { readFile } from "node:fs/promises";

import { getDocumentKey } from "../src/storage/storageFormat";
import { expect, test } from "./fixtures";
import { writeStoredValues } from "./support/storage";

test("Save a copy downloads a value that the app cannot read", async ({ page, context }) => {
  const key = getDocumentKey("settings");
  await writeStoredValues(context, [[key, '{"formatVersion":1,"da']]);
  await page.goto("/");
  const download = page.waitForEvent("download");

  await page.getByRole("button", { name: "Save a copy" }).click();

  const text = await readFile(await (await download).path(), "utf8");
  expect(JSON.parse(text)).toEqual({ [key]: '{"formatVersion":1,"da' });
});

test("an unknown URL leads back to GO", async ({ page, openApp }) => {
  await openApp({ path: "/no/such/page" });

  await page.getByRole("button", { name: "Open GO" }).click();

  await expect(page).toHaveURL("/");
});

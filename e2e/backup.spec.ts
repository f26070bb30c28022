import { truncate, writeFile } from "node:fs/promises";

import fixture from "../test/fixtures/backupFormat1.json";
import { expect, test } from "./fixtures";

const BACKUP_PATH = "/settings/backup";

async function chooseFile(page, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Import a backup" }).click();
  await (await fileChooser).setFiles(file);
}

test("a downloaded backup restores the records on another device", async ({ page, openApp, openSecondDevice }) => {
  await openApp({ path: BACKUP_PATH, records: fixture.records });
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export a backup" }).click();
  const secondPage = await openSecondDevice({ path: BACKUP_PATH });

  await chooseFile(secondPage, await (await download).path());
  await secondPage.getByRole("button", { name: "Import", exact: true }).click();

  await expect(secondPage.getByText(`${fixture.records.length} added, 0 updated.`)).toBeVisible();
  await secondPage.goto("/");
  await expect(secondPage.getByText("Interview three people who left")).toBeVisible();
});

test("a backup saved again with a byte order mark and CRLF is accepted", async ({ page, openApp }) => {
  await openApp({ path: BACKUP_PATH });
  const text = `\ufeff${JSON.stringify(fixture, null, 2).replaceAll("\n", "\r\n")}`;

  await chooseFile(page, { name: "backup.txt", mimeType: "text/plain", buffer: Buffer.from(text) });

  await expect(page.getByRole("dialog", { name: "Import this backup?" })).toBeVisible();
});

test("a file of 61 MB is refused by its size", async ({ page, openApp }, testInfo) => {
  await openApp({ path: BACKUP_PATH });
  const filePath = testInfo.outputPath("large.json");
  await writeFile(filePath, "");
  await truncate(filePath, 61 * 1024 * 1024);

  await chooseFile(page, filePath);

  await expect(page.getByText("The file is over the 60 MB limit.")).toBeVisible();
});

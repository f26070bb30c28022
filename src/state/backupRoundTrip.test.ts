import { millisecondsInDay } from "date-fns/constants";
import * as fc from "fast-check";
import { expect, it } from "vitest";

import { buildDropLogEntry, buildFocusWeek, buildIssue, buildTask, buildWeeklyReview } from "../../test/builders";
import { createDevicePair, createSyncFixture, restartDevice, syncDevices } from "../../test/syncDevices";
import { parseBackup } from "../core/backupFormat";
import { normalizeText } from "../core/text";
import { createBackupFile, importBackup, previewBackupImport } from "./backupThunks";
import { deleteAllData } from "./dataDeletionThunks";
import { listRecords } from "./sync/queueSelectors";

const RUN_OPTIONS = { seed: 6, numRuns: 40 };

const textArbitrary = fc.string({ unit: "binary", maxLength: 40 }).map((text) => normalizeText(`Text ${text}`));
/** The range ends after the test clock, so some versions are ahead of it. */
const timeArbitrary = fc
  .date({ min: new Date("2026-01-01"), max: new Date("2027-01-14"), noInvalidDate: true })
  .map((date) => date.toISOString());

const issueArbitrary = fc.record({
  question: textArbitrary,
  hypothesis: textArbitrary,
  conclusion: fc.option(textArbitrary),
  leverage: fc.integer({ min: 1, max: 5 }),
  status: fc.constantFrom("open", "answered", "dropped"),
  updatedAt: timeArbitrary,
});

const taskArbitrary = fc.record({
  title: textArbitrary,
  note: textArbitrary,
  status: fc.constantFrom("open", "done", "dropped"),
  today: fc.boolean(),
  isExample: fc.boolean(),
  sortOrder: fc.integer().map((value) => value / 7),
  doneAt: fc.option(timeArbitrary),
  updatedAt: timeArbitrary,
});

function buildLinkedRecords([issueFields, taskFields]) {
  const issues = [];
  issueFields.forEach((fields) => issues.push(buildIssue({ ...fields, parentId: issues.at(-2)?.id ?? null })));
  const tasks = taskFields.map((fields, index) => buildTask({ ...fields, issueId: issues[index]?.id ?? null }));
  const dropLogEntries = [...issues, ...tasks]
    .filter((record) => record.status === "dropped")
    .map(({ type, id }) => buildDropLogEntry({ entityType: type, entityId: id }));
  const focusWeek = buildFocusWeek({ issueIds: issues.slice(0, 2).map((issue) => issue.id) });
  return [...issues, ...tasks, ...dropLogEntries, focusWeek, buildWeeklyReview()];
}

const recordsArbitrary = fc.tuple(fc.array(issueArbitrary), fc.array(taskArbitrary)).map(buildLinkedRecords);

function getContentById(records) {
  const liveRecords = records.filter((record) => !record.deleted);
  return Object.fromEntries(liveRecords.map(({ updatedAt, deviceId, versionVector, ...rest }) => [rest.id, rest]));
}

function getDeviceContent(device) {
  return getContentById(listRecords(device.getState().entries));
}

async function exportAndDeleteAll(device) {
  const { text } = device.dispatch(createBackupFile());
  await device.dispatch(deleteAllData());
  expect(getDeviceContent(device)).toEqual({});
  return text;
}

async function importText(device, text) {
  const { backup } = await parseBackup(Buffer.from(text));
  await device.dispatch(previewBackupImport(backup));
  await device.dispatch(importBackup(backup));
}

it("export, Delete all data and import give the same content while signed out", async () => {
  const property = fc.asyncProperty(recordsArbitrary, async (records) => {
    const device = await createSyncFixture().createDevice({ records });

    await importText(device, await exportAndDeleteAll(device));

    expect(getDeviceContent(await restartDevice(device))).toEqual(getContentById(records));
  });

  await fc.assert(property, RUN_OPTIONS);
});

it("export, Delete all data and import give the same content on both synced devices", async () => {
  const delayArbitrary = fc.constantFrom(0, millisecondsInDay, 40 * millisecondsInDay);
  const property = fc.asyncProperty(
    recordsArbitrary,
    delayArbitrary,
    fc.boolean(),
    async (records, delayMs, isDeletionSynced) => {
      const { deviceA, deviceB, advanceClock } = await createDevicePair(records);
      const text = await exportAndDeleteAll(deviceA);
      if (isDeletionSynced) {
        await syncDevices(deviceA, deviceB);
      }
      advanceClock(delayMs);

      await importText(deviceA, text);
      await syncDevices(deviceA, deviceB);

      expect(getDeviceContent(deviceA)).toEqual(getContentById(records));
      expect(getDeviceContent(deviceB)).toEqual(getContentById(records));
    },
  );

  await fc.assert(property, RUN_OPTIONS);
});

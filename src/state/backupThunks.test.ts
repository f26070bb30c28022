import { millisecondsInDay } from "date-fns/constants";
import { describe, expect, it } from "vitest";

import { buildTask, buildTombstone, TEST_NOW } from "../../test/builders";
import {
  createDevicePair,
  createSyncFixture,
  listServerTaskTitles,
  listTaskTitles,
  restartDevice,
  signInAndSync,
  syncDevices,
} from "../../test/syncDevices";
import { getBucketKey } from "../storage/storageFormat";
import { createBackupFile, importBackup, previewBackupImport } from "./backupThunks";
import { selectTask } from "./recordSelectors";
import { setSyncEnabled } from "./sync/syncThunks";
import { deleteTask, updateTask } from "./taskThunks";

const FUTURE_TIME = "2030-01-01T00:00:00.000Z";
const task = buildTask({ title: "From the backup" });

async function importRecords(device, records) {
  const backup = { exportedAt: TEST_NOW, records };
  const preview = await device.dispatch(previewBackupImport(backup));
  return preview.ok ? device.dispatch(importBackup(backup)) : preview;
}

function createDevice(records = []) {
  return createSyncFixture().createDevice({ records });
}

it("exports the live records of a signed-in device and nothing else", async () => {
  const { deviceA } = await createDevicePair([task, buildTombstone()]);

  const { text } = deviceA.dispatch(createBackupFile());

  expect(JSON.parse(text)).toEqual({ format: "toido-backup", formatVersion: 1, exportedAt: TEST_NOW, records: [task] });
});

describe("import while signed out", () => {
  it("changes nothing during the preview", async () => {
    const device = await createDevice();
    const previousState = device.getState();

    await device.dispatch(previewBackupImport({ exportedAt: TEST_NOW, records: [task] }));

    expect(device.getState()).toBe(previousState);
  });

  it("saves a missing record with the version from the file", async () => {
    const device = await createDevice();

    await importRecords(device, [task]);

    expect(selectTask((await restartDevice(device)).getState(), task.id)).toEqual(task);
  });

  it("keeps a newer local version", async () => {
    const device = await createDevice([task]);
    device.dispatch(updateTask(task.id, { title: "Newer" }));

    await importRecords(device, [task]);

    expect(listTaskTitles(device)).toEqual(["Newer"]);
  });

  it("saves a conflict copy of local text that a newer version replaces", async () => {
    const device = await createDevice([task]);
    device.dispatch(updateTask(task.id, { title: "Typed here" }));

    await importRecords(device, [buildTask({ id: task.id, title: "Newer", updatedAt: FUTURE_TIME })]);

    expect(listTaskTitles(device)).toEqual(["Newer"]);
    expect((await restartDevice(device)).getState().conflictCopies).toMatchObject([{ text: "Typed here" }]);
  });

  it("makes no conflict copy if the newer version was based on the local text", async () => {
    const device = await createDevice([task]);
    device.dispatch(updateTask(task.id, { title: "Typed here" }));
    const otherDevice = await createDevice([selectTask(device.getState(), task.id)]);
    otherDevice.dispatch(updateTask(task.id, { title: "Revised" }));

    await importRecords(device, [selectTask(otherDevice.getState(), task.id)]);

    expect(listTaskTitles(device)).toEqual(["Revised"]);
    expect(device.getState().conflictCopies).toEqual([]);
  });

  it("restores a record that has a local tombstone as a new edit", async () => {
    const device = await createDevice([task]);
    device.dispatch(deleteTask(task.id));

    await importRecords(device, [task]);

    const state = device.getState();
    expect(selectTask(state, task.id)).toMatchObject({ title: task.title, deviceId: state.deviceId });
  });

  it.each([
    ["edit", buildTask({ id: task.id, title: "Newer", updatedAt: TEST_NOW }), ["Newer"]],
    ["deletion", buildTombstone({ id: task.id, updatedAt: TEST_NOW }), []],
  ])("does not overwrite a newer %s after a later sign-in", async (_description, serverRecord, expectedTitles) => {
    const fixture = createSyncFixture([serverRecord]);
    const device = await fixture.createDevice();
    fixture.advanceClock(millisecondsInDay);
    await importRecords(device, [task]);

    await signInAndSync(device);

    expect(listServerTaskTitles(fixture.server)).toEqual(expectedTitles);
    expect(listTaskTitles(device)).toEqual(expectedTitles);
  });

  it("reports a failed save", async () => {
    const device = await createDevice();
    device.keyValueStore.isFull = true;

    expect(await importRecords(device, [task])).toMatchObject({ isSaved: false });
  });

  it("completes an import of which only some keys were written", async () => {
    const records = [task, buildTask({ title: "Second" })];
    const device = await createDevice();
    await importRecords(device, records);
    device.keyValueStore.values.delete(getBucketKey(task.id));
    const restartedDevice = await restartDevice(device);

    const { plan } = await importRecords(restartedDevice, records);

    expect(plan.unchangedCount).toBe(1);
    expect(listTaskTitles(restartedDevice)).toEqual(["From the backup", "Second"]);
  });
});

describe("import while signed in", () => {
  it("keeps a newer version that the device had not pulled", async () => {
    const { deviceA, deviceB, server, advanceClock } = await createDevicePair();
    await importRecords(deviceB, [{ ...task, title: "Newer" }]);
    await syncDevices(deviceB);
    advanceClock(millisecondsInDay);

    await importRecords(deviceA, [task]);
    await syncDevices(deviceA);

    expect(listServerTaskTitles(server)).toEqual(["Newer"]);
  });

  it("pushes a record that the file has in a newer version", async () => {
    const { deviceA, server } = await createDevicePair([task]);

    await importRecords(deviceA, [buildTask({ id: task.id, title: "Newer", updatedAt: TEST_NOW })]);
    await syncDevices(deviceA);

    expect(listServerTaskTitles(server)).toEqual(["Newer"]);
  });

  it("restores a record whose tombstone the server has purged", async () => {
    const fixture = createSyncFixture([buildTombstone({ id: task.id, updatedAt: TEST_NOW })]);
    fixture.advanceClock(31 * millisecondsInDay);
    const device = await signInAndSync(await fixture.createDevice());

    await importRecords(device, [task]);
    await syncDevices(device);

    expect(listServerTaskTitles(fixture.server)).toEqual([task.title]);
  });

  it("changes nothing the second time, even if the file is ahead of the clock", async () => {
    const records = [task, buildTask({ updatedAt: FUTURE_TIME })];
    const { deviceA } = await createDevicePair();
    await importRecords(deviceA, records);
    const { entries } = deviceA.getState();

    await importRecords(deviceA, records);

    expect(deviceA.getState().entries).toBe(entries);
  });

  it.each(["networkError", "serverError", "unauthorized"])("is refused if the full pull ends in %s", async (fault) => {
    const { deviceA } = await createDevicePair();
    deviceA.connection.setFault(fault);

    expect(await importRecords(deviceA, [task])).toEqual({ ok: false, error: { kind: "pullFailed" } });
  });

  it("is refused without a request while sync is switched off", async () => {
    const { deviceA } = await createDevicePair();
    deviceA.dispatch(setSyncEnabled(false));

    expect(await importRecords(deviceA, [task])).toEqual({ ok: false, error: { kind: "syncDisabled" } });
    expect(deviceA.connection.requests).toEqual([]);
  });
});

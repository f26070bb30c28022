import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { describe, expect, it, onTestFinished } from "vitest";

import { buildTask } from "../../../test/builders";
import {
  createDevicePair,
  createSyncFixture,
  listServerTaskTitles,
  signInAndSync,
  syncDevices,
} from "../../../test/syncDevices";
import { FAKE_CREDENTIALS } from "../../../test/syncEnvironment";
import { startBackgroundJobs } from "../backgroundJobs";
import { readRawData } from "../persistenceThunks";
import { deleteTask, dropTask } from "../taskThunks";
import { signOut } from "./sessionThunks";
import { completeFullPull } from "./syncThunks";

const task = buildTask({ title: "Private title" });

describe("a drop log entry that the deleting device did not have", () => {
  async function dropAndDeleteConcurrently() {
    const pair = await createDevicePair([task]);
    pair.deviceA.dispatch(dropTask(task.id));
    pair.advanceClock(millisecondsInMinute);
    pair.deviceB.dispatch(deleteTask(task.id));
    return pair;
  }

  it("is deleted when the tombstone arrives", async () => {
    const { deviceA, deviceB } = await dropAndDeleteConcurrently();

    await syncDevices(deviceB, deviceA);

    expect(await deviceA.dispatch(readRawData())).not.toContain(task.title);
  });

  it("is deleted when it arrives after the tombstone", async () => {
    const { deviceA, deviceB } = await dropAndDeleteConcurrently();

    await syncDevices(deviceA, deviceB);

    expect(await deviceB.dispatch(readRawData())).not.toContain(task.title);
  });

  it("is deleted on the server by the next run", async () => {
    const { deviceA, deviceB, server } = await dropAndDeleteConcurrently();

    await syncDevices(deviceA, deviceB, deviceB);

    expect(JSON.stringify(server.getRecords(FAKE_CREDENTIALS.username))).not.toContain(task.title);
  });
});

describe("a tombstone", () => {
  it.each([
    [29, true],
    [31, false],
  ])("at a full pull after %i days has isKept=%s", async (dayCount, isKept) => {
    const { deviceA, advanceClock } = await createDevicePair([task]);
    deviceA.dispatch(deleteTask(task.id));
    await syncDevices(deviceA);
    advanceClock(dayCount * millisecondsInDay);

    await deviceA.dispatch(completeFullPull());

    expect(deviceA.getState().entries.task.has(task.id)).toBe(isKept);
  });

  it.each([
    [29, true],
    [31, false],
  ])("on a device that never signed in after %i days has isKept=%s", async (dayCount, isKept) => {
    const { createDevice, advanceClock } = createSyncFixture();
    const device = await createDevice({ records: [task] });
    onTestFinished(device.dispatch(startBackgroundJobs()));
    device.dispatch(deleteTask(task.id));
    advanceClock(dayCount * millisecondsInDay);

    device.setForeground(true);

    expect(device.getState().entries.task.has(task.id)).toBe(isKept);
  });

  it("reaches the server although the device was signed out for 31 days", async () => {
    const { deviceA, server, advanceClock } = await createDevicePair([task]);
    await deviceA.dispatch(signOut());
    deviceA.dispatch(deleteTask(task.id));
    advanceClock(31 * millisecondsInDay);
    onTestFinished(deviceA.dispatch(startBackgroundJobs()));

    await signInAndSync(deviceA);

    expect(listServerTaskTitles(server)).toEqual([]);
  });
});

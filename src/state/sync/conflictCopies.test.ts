import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { describe, expect, it, vi } from "vitest";

import { buildIssue } from "../../../test/builders";
import {
  createDevicePair,
  interruptSync,
  listTaskTitles,
  restartDevice,
  signInAndSync,
  syncDevices,
} from "../../../test/syncDevices";
import { FAKE_CREDENTIALS } from "../../../test/syncEnvironment";
import { getBucketKey } from "../../storage/storageFormat";
import { deleteAllData } from "../dataDeletionThunks";
import { deleteIssue, updateIssue } from "../issueThunks";
import { readRawData, saveChanges } from "../persistenceThunks";
import { selectIssue } from "../recordSelectors";
import { createTask, updateTask } from "../taskThunks";
import { conflictCopiesSeen, conflictCopyDiscarded } from "./conflictCopiesSlice";
import { selectConflictCopies, selectUnseenConflictCopyCount } from "./conflictCopySelectors";
import { signOut } from "./sessionThunks";
import { restoreConflictCopy } from "./conflictCopyThunks";
import { syncNow } from "./syncThunks";

const issue = buildIssue({ hypothesis: "Original" });

/** Device A rewrites the hypothesis and syncs. Device B, which has not pulled, then dispatches `laterChange`. */
async function createConflict(laterChange = updateIssue(issue.id, { leverage: 5 })) {
  const pair = await createDevicePair([issue]);
  pair.deviceA.dispatch(updateIssue(issue.id, { hypothesis: "Rewritten" }));
  await syncDevices(pair.deviceA);
  pair.advanceClock(millisecondsInMinute);
  pair.deviceB.dispatch(laterChange);
  await syncDevices(pair.deviceB);
  return pair;
}

async function createConflictCopy(laterChange) {
  const pair = await createConflict(laterChange);
  await syncDevices(pair.deviceA);
  return { ...pair, copy: selectConflictCopies(pair.deviceA.getState())[0] };
}

/** `device` rewrites the hypothesis, and `laterDevice` changes the leverage a minute later. Then both sync. */
async function syncConcurrentEdits(device, laterDevice, advanceClock) {
  device.dispatch(updateIssue(issue.id, { hypothesis: "Rewritten" }));
  advanceClock(millisecondsInMinute);
  laterDevice.dispatch(updateIssue(issue.id, { leverage: 5 }));
  await syncDevices(laterDevice, device);
}

function listCopyTexts(device) {
  return selectConflictCopies(device.getState()).map((copy) => copy.text);
}

describe("a conflict", () => {
  it("is won by the later version", async () => {
    const { deviceA } = await createConflictCopy();

    expect(selectIssue(deviceA.getState(), issue.id)).toMatchObject({ hypothesis: "Original", leverage: 5 });
  });

  it("leaves a copy only on the device where the text was typed", async () => {
    const { deviceA, deviceB } = await createConflictCopy();

    expect([deviceA, deviceB].map(listCopyTexts)).toEqual([["Rewritten"], []]);
  });

  it("does not occur when the other device had the text that it replaced", async () => {
    const { deviceA, deviceB } = await createDevicePair([issue]);
    deviceA.dispatch(updateIssue(issue.id, { hypothesis: "Rewritten" }));
    await syncDevices(deviceA, deviceB);
    deviceB.dispatch(updateIssue(issue.id, { hypothesis: "Rewritten again" }));

    await syncDevices(deviceB, deviceA);

    expect(listCopyTexts(deviceA)).toEqual([]);
  });

  it("does not occur when the replaced text was typed under an earlier deviceId", async () => {
    const { deviceB, createDevice } = await createDevicePair();
    const device = await createDevice();
    const { createdId } = device.dispatch(createTask({ title: "Typed before the first sign-in" }));
    await syncDevices(await signInAndSync(device), deviceB);
    deviceB.dispatch(updateTask(createdId, { title: "Renamed" }));

    await syncDevices(deviceB, device);

    expect(listTaskTitles(device)).toEqual(["Renamed"]);
    expect(listCopyTexts(device)).toEqual([]);
  });

  it("is detected between a phone and another that was restored from its system backup", async () => {
    const { deviceA, createDevice, advanceClock } = await createDevicePair([issue]);
    const restoredDevice = await restartDevice({ ...(await createDevice()), keyValueStore: deviceA.keyValueStore });
    await syncDevices(restoredDevice);
    await signInAndSync(restoredDevice);

    await syncConcurrentEdits(deviceA, restoredDevice, advanceClock);

    expect(listCopyTexts(deviceA)).toEqual(["Rewritten"]);
  });

  it("is detected between two phones that share a system backup taken after a sign-out", async () => {
    const { deviceA, createDevice, advanceClock } = await createDevicePair([issue]);
    await deviceA.dispatch(signOut());
    const restoredDevice = await restartDevice({ ...(await createDevice()), keyValueStore: deviceA.keyValueStore });
    await signInAndSync(deviceA);
    await signInAndSync(restoredDevice);

    await syncConcurrentEdits(deviceA, restoredDevice, advanceClock);

    expect(listCopyTexts(deviceA)).toEqual(["Rewritten"]);
  });

  it("is detected again after a crash on a full disk", async () => {
    const { deviceA } = await createConflict();
    await interruptSync(deviceA, "/sync/pull", () => (deviceA.keyValueStore.isFull = true));
    const restartedDevice = await restartDevice(deviceA);

    await syncDevices(restartedDevice);

    expect(listCopyTexts(restartedDevice)).toEqual(["Rewritten"]);
  });
});

describe("a conflict copy", () => {
  it("is in the first stored value that holds the winning version", async () => {
    const { deviceA } = await createConflict();
    const writeValues = vi.spyOn(deviceA.keyValueStore, "writeValues");

    await syncDevices(deviceA);

    const [, value] = writeValues.mock.calls.flat(2).find(([key]) => key === getBucketKey(issue.id));
    expect(JSON.parse(value).data).toMatchObject([
      { record: { leverage: 5 }, conflictCopies: [{ text: "Rewritten" }] },
    ]);
  });

  it("is still unseen after a restart", async () => {
    const { deviceA } = await createConflictCopy();

    const restartedDevice = await restartDevice(deviceA);

    expect(selectUnseenConflictCopyCount(restartedDevice.getState())).toBe(1);
  });

  it.each([
    ["conflictCopiesSeen", () => conflictCopiesSeen(), [{ isSeen: true }]],
    ["conflictCopyDiscarded", conflictCopyDiscarded, []],
    ["restoreConflictCopy", restoreConflictCopy, []],
  ])("is updated in storage by %s", async (_name, createAction, expectedCopies) => {
    const { deviceA, copy } = await createConflictCopy();

    deviceA.dispatch(createAction(copy.id));
    await deviceA.dispatch(saveChanges());

    expect((await restartDevice(deviceA)).getState().conflictCopies).toMatchObject(expectedCopies);
  });

  it.each(["deviceA", "deviceB"])("is erased when %s deletes its record", async (deviceName) => {
    const pair = await createConflictCopy();

    pair[deviceName].dispatch(deleteIssue(issue.id));
    await syncDevices(pair.deviceB, pair.deviceA);

    expect(listCopyTexts(pair.deviceA)).toEqual([]);
    expect(await pair.deviceA.dispatch(readRawData())).not.toContain("Rewritten");
  });

  it("outlasts the retention of the tombstone that caused it", async () => {
    const { deviceA, advanceClock } = await createConflictCopy(deleteIssue(issue.id));
    await deviceA.dispatch(syncNow());
    advanceClock(31 * millisecondsInDay);

    await deviceA.dispatch(syncNow());

    expect(listCopyTexts(await restartDevice(deviceA))).toEqual(["Rewritten"]);
  });

  it("is erased by deleteAllData although its record is already deleted", async () => {
    const { deviceA } = await createConflictCopy(deleteIssue(issue.id));

    await deviceA.dispatch(deleteAllData());

    expect(await deviceA.dispatch(readRawData())).not.toContain("Rewritten");
  });
});

describe("restoreConflictCopy", () => {
  it("sets the text on every device and keeps the winning version's other fields", async () => {
    const { deviceA, deviceB, copy } = await createConflictCopy();

    deviceA.dispatch(restoreConflictCopy(copy.id));
    await syncDevices(deviceA, deviceB);

    expect(selectIssue(deviceB.getState(), issue.id)).toMatchObject({ hypothesis: "Rewritten", leverage: 5 });
  });

  it("recreates a deleted record on every device", async () => {
    const { deviceA, deviceB, copy } = await createConflictCopy(deleteIssue(issue.id));

    deviceA.dispatch(restoreConflictCopy(copy.id));
    await syncDevices(deviceA, deviceB);

    expect(selectIssue(deviceB.getState(), issue.id)).toMatchObject({
      question: issue.question,
      hypothesis: "Rewritten",
    });
  });

  it("keeps the text through a later conflict when the field already held it", async () => {
    const { deviceA, server, copy } = await createConflictCopy();
    const addVersion = (hypothesis, updatedAt) =>
      server.addRecords(FAKE_CREDENTIALS.username, [buildIssue({ id: issue.id, hypothesis, updatedAt })]);
    addVersion("Rewritten", "2027-02-01T00:00:00.000Z");
    await syncDevices(deviceA);

    deviceA.dispatch(restoreConflictCopy(copy.id));
    addVersion("Concurrent", "2027-02-02T00:00:00.000Z");
    await syncDevices(deviceA);

    expect(listCopyTexts(deviceA)).toEqual(["Rewritten"]);
  });

  it("returns notFound for a discarded copy", async () => {
    const { deviceA, copy } = await createConflictCopy();
    deviceA.dispatch(conflictCopyDiscarded(copy.id));

    expect(deviceA.dispatch(restoreConflictCopy(copy.id))).toEqual({ ok: false, error: "notFound" });
  });
});

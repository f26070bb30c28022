import { describe, expect, it } from "vitest";

import { buildTask } from "../../test/builders";
import {
  createDevicePair,
  interruptSync,
  listRequestPaths,
  listTaskTitles,
  restartDevice,
  signInAndSync,
  syncDevices,
} from "../../test/syncDevices";
import { FAKE_CREDENTIALS } from "../../test/syncEnvironment";
import { deleteAllData } from "./dataDeletionThunks";
import { readRawData } from "./persistenceThunks";
import { startNewReview } from "./reviewThunks";
import { settingsChanged } from "./settingsSlice";
import { expireSession } from "./sync/runControl";
import { signOut } from "./sync/sessionThunks";
import { connectivityChanged } from "./sync/syncActivitySlice";
import { setSyncEnabled, syncNow } from "./sync/syncThunks";
import { createTask } from "./taskThunks";

const task = buildTask({ title: "Private title" });

describe("deleteAllData while signed in", () => {
  it("also deletes records that only the other device had", async () => {
    const { deviceA, deviceB } = await createDevicePair([task]);
    deviceB.dispatch(createTask({ title: "Not pulled yet" }));
    await syncDevices(deviceB);

    await deviceA.dispatch(deleteAllData());
    await syncDevices(deviceA, deviceB);

    expect([deviceA, deviceB].map(listTaskTitles)).toEqual([[], []]);
    expect(deviceB.getState().conflictCopies).toEqual([]);
  });

  it("does not upload queued text", async () => {
    const { deviceA } = await createDevicePair();
    deviceA.dispatch(createTask({ title: task.title }));

    await deviceA.dispatch(deleteAllData());
    await syncDevices(deviceA);

    expect(JSON.stringify(deviceA.connection.requests)).not.toContain(task.title);
  });

  it("discards a pull response that was in flight", async () => {
    const { deviceA, server } = await createDevicePair();
    server.addRecords(FAKE_CREDENTIALS.username, [task]);

    await interruptSync(deviceA, "/sync/pull", () => {
      deviceA.setConnected(false);
      return deviceA.dispatch(deleteAllData());
    });

    expect(listTaskTitles(deviceA)).toEqual([]);
  });

  it.each([
    ["offline", (device, isOn) => device.dispatch(connectivityChanged(isOn))],
    ["switched off", (device, isOn) => device.dispatch(setSyncEnabled(isOn))],
  ])("and %s makes no request, and clears the other device at the next sync", async (_status, setSyncPossible) => {
    const { deviceA, deviceB } = await createDevicePair([task]);
    setSyncPossible(deviceA, false);

    await deviceA.dispatch(deleteAllData());
    const requestPaths = listRequestPaths(deviceA);
    setSyncPossible(deviceA, true);
    await syncDevices(deviceA, deviceB);

    expect(requestPaths).toEqual([]);
    expect(listTaskTitles(deviceB)).toEqual([]);
  });

  it("and offline keeps a record that this device had not pulled", async () => {
    const { deviceA, deviceB } = await createDevicePair([task]);
    deviceB.dispatch(createTask({ title: "Not pulled yet" }));
    await syncDevices(deviceB);
    deviceA.dispatch(connectivityChanged(false));

    await deviceA.dispatch(deleteAllData());
    deviceA.dispatch(connectivityChanged(true));
    await syncDevices(deviceA, deviceB);

    expect([deviceA, deviceB].map(listTaskTitles)).toEqual([["Not pulled yet"], ["Not pulled yet"]]);
  });
});

describe("deleteAllData while signed out", () => {
  it("leaves the account's records, which the next sign-in downloads", async () => {
    const { deviceA } = await createDevicePair([task]);
    await deviceA.dispatch(signOut());

    await deviceA.dispatch(deleteAllData());
    await signInAndSync(deviceA);

    expect(listTaskTitles(deviceA)).toEqual([task.title]);
  });

  it("erases the previous account's name", async () => {
    const { deviceA } = await createDevicePair([task]);
    await deviceA.dispatch(signOut());

    await deviceA.dispatch(deleteAllData());

    expect(await deviceA.dispatch(readRawData())).not.toContain(FAKE_CREDENTIALS.username);
  });
});

describe.each([
  ["signed in", () => syncNow()],
  ["signed out", () => signOut()],
  ["after a 401", () => expireSession()],
])("deleteAllData %s", (_status, enterStatus) => {
  async function deleteDataDuringReview() {
    const { deviceA } = await createDevicePair([task]);
    deviceA.dispatch(settingsChanged({ language: "ja" }));
    deviceA.dispatch(startNewReview());
    await deviceA.dispatch(enterStatus());
    await deviceA.dispatch(deleteAllData());
    return deviceA;
  }

  it("erases record text", async () => {
    const device = await deleteDataDuringReview();

    expect(await device.dispatch(readRawData())).not.toContain(task.title);
  });

  it("erases the review draft", async () => {
    const device = await restartDevice(await deleteDataDuringReview());

    expect(device.getState().reviewDraft).toBeNull();
  });

  it("keeps the settings", async () => {
    const device = await restartDevice(await deleteDataDuringReview());

    expect(device.getState().settings.language).toBe("ja");
  });
});

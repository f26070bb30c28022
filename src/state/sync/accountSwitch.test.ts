import { describe, expect, it, onTestFinished } from "vitest";

import { buildTask } from "../../../test/builders";
import {
  createDevicePair,
  listRequestPaths,
  listServerTaskTitles,
  listTaskTitles,
  restartDevice,
  signInAndSync,
  syncDevices,
} from "../../../test/syncDevices";
import { FAKE_CREDENTIALS } from "../../../test/syncEnvironment";
import { startBackgroundJobs } from "../backgroundJobs";
import { saveChanges } from "../persistenceThunks";
import { createTask, deleteTask } from "../taskThunks";
import { confirmAccountSwitch, signOut } from "./sessionThunks";
import { signIn } from "./signInThunks";
import { selectAccount, selectSyncStatus } from "./syncSelectors";
import { syncNow } from "./syncThunks";

const OTHER_CREDENTIALS = { ...FAKE_CREDENTIALS, username: "ren" };
const syncedTask = buildTask({ title: "Synced" });
const otherTask = buildTask({ title: "In the other account" });

/** Returns a device that signed out with one synced task and two queued ones. */
async function signOutWithQueue() {
  const { deviceA: device, server } = await createDevicePair([syncedTask]);
  server.addAccount(OTHER_CREDENTIALS);
  server.addRecords("ren", [otherTask]);
  device.dispatch(createTask({ title: "Queued 1" }));
  device.dispatch(createTask({ title: "Queued 2" }));
  await device.dispatch(signOut());
  device.connection.requests.splice(0);
  return { device, server };
}

describe("before the user chooses", () => {
  it.each([
    ["account", OTHER_CREDENTIALS],
    ["server", { ...FAKE_CREDENTIALS, serverAddress: "other.toido.test" }],
  ])("nothing is uploaded to a different %s", async (_description, credentials) => {
    const { device } = await signOutWithQueue();

    const result = await device.dispatch(signIn(credentials));
    await device.dispatch(syncNow());

    expect(result).toEqual({ ok: true, isAccountSwitchPending: true });
    expect(listRequestPaths(device)).toEqual(["/auth/session"]);
  });

  it("a restart uploads nothing and keeps the switch pending", async () => {
    const { device } = await signOutWithQueue();
    await signInAndSync(device, OTHER_CREDENTIALS);
    await device.dispatch(saveChanges());

    const restartedDevice = await restartDevice(device);
    await syncDevices(restartedDevice);

    expect(selectSyncStatus(restartedDevice.getState())).toBe("accountSwitchPending");
    expect(listRequestPaths(device)).toEqual(["/auth/session"]);
  });

  it("a crash between storing the token and the account uploads nothing", async () => {
    const { deviceA, server } = await createDevicePair([syncedTask]);
    server.addAccount(OTHER_CREDENTIALS);
    deviceA.keyValueStore.isFull = true;
    await deviceA.dispatch(signIn(OTHER_CREDENTIALS));

    await (await restartDevice(deviceA)).dispatch(syncNow());

    expect(listServerTaskTitles(server, "ren")).toEqual([]);
  });
});

describe("add", () => {
  it("uploads queued and synced records, also after a restart", async () => {
    const { device, server } = await signOutWithQueue();
    await device.dispatch(signIn(OTHER_CREDENTIALS));
    await device.dispatch(saveChanges());
    const restartedDevice = await restartDevice(device);
    onTestFinished(restartedDevice.dispatch(startBackgroundJobs()));

    await restartedDevice.dispatch(confirmAccountSwitch("add"));
    await syncDevices(restartedDevice);

    expect(listServerTaskTitles(server, "ren")).toEqual([otherTask.title, "Queued 1", "Queued 2", "Synced"]);
  });

  it("deletes no record of the new account", async () => {
    const { device, server } = await signOutWithQueue();
    server.addRecords("ren", [syncedTask]);
    device.dispatch(deleteTask(syncedTask.id));
    await device.dispatch(signIn(OTHER_CREDENTIALS));

    await device.dispatch(confirmAccountSwitch("add"));
    await syncDevices(device);

    expect(listServerTaskTitles(server, "ren")).toContain("Synced");
  });
});

describe("replace", () => {
  it("leaves the new account's records on the device and changes neither account", async () => {
    const { device, server } = await signOutWithQueue();
    await device.dispatch(signIn(OTHER_CREDENTIALS));

    await device.dispatch(confirmAccountSwitch("replace"));
    await syncDevices(device);

    expect(listTaskTitles(device)).toEqual([otherTask.title]);
    expect(listServerTaskTitles(server, "ren")).toEqual([otherTask.title]);
    expect(listServerTaskTitles(server)).toEqual(["Synced"]);
  });

  it("stays pending when the removal cannot be saved", async () => {
    const { device } = await signOutWithQueue();
    await device.dispatch(signIn(OTHER_CREDENTIALS));
    device.keyValueStore.isFull = true;

    expect(await device.dispatch(confirmAccountSwitch("replace"))).toBe(false);
    expect(selectSyncStatus(device.getState())).toBe("accountSwitchPending");
  });
});

describe("cancel", () => {
  it("keeps the queue for the previous account", async () => {
    const { device, server } = await signOutWithQueue();
    await device.dispatch(signIn(OTHER_CREDENTIALS));

    await device.dispatch(signOut());
    await signInAndSync(device);

    expect(listServerTaskTitles(server)).toEqual(["Queued 1", "Queued 2", "Synced"]);
  });
});

describe("a device without records", () => {
  it("switches accounts without a choice", async () => {
    const { deviceA, server } = await createDevicePair();
    server.addAccount(OTHER_CREDENTIALS);

    await deviceA.dispatch(signIn(OTHER_CREDENTIALS));

    expect(selectAccount(deviceA.getState())).toMatchObject({ username: "ren" });
  });
});

import { millisecondsInDay } from "date-fns/constants";
import { describe, expect, it, vi } from "vitest";

import { buildFocusWeek, buildTask, buildTombstone } from "../../../test/builders";
import {
  createDevicePair,
  createSyncFixture,
  interruptSync,
  listTaskTitles,
  restartDevice,
  signInAndSync,
  syncDevices,
} from "../../../test/syncDevices";
import { FAKE_CREDENTIALS } from "../../../test/syncEnvironment";
import { getBucketKey } from "../../storage/storageFormat";
import { selectTasks } from "../recordSelectors";
import { createTask } from "../taskThunks";
import { signIn } from "./signInThunks";
import { selectIsFirstSyncInProgress } from "./syncSelectors";
import { completeFullPull, syncChanges, syncNow } from "./syncThunks";

const task = buildTask({ title: "Original" });

describe.each([
  ["syncChanges", syncChanges],
  ["syncNow", syncNow],
])("%s with nothing new on the server", (_name, startSync) => {
  it("keeps the identity of the entries", async () => {
    const { deviceA } = await createDevicePair([task, buildFocusWeek(), buildTombstone()]);
    const { entries } = deviceA.getState();

    await deviceA.dispatch(startSync());

    expect(deviceA.getState().entries).toBe(entries);
  });

  it("writes no record key", async () => {
    const { deviceA } = await createDevicePair([task]);
    deviceA.keyValueStore.writeLog = [];

    await deviceA.dispatch(startSync());

    expect(deviceA.keyValueStore.writeLog.flat()).not.toContain(getBucketKey(task.id));
  });
});

describe.each([
  ["syncChanges", syncChanges],
  ["completeFullPull", completeFullPull],
])("the cursor of %s", (_name, startSync) => {
  it("does not advance when the pulled records cannot be saved", async () => {
    const { deviceA, server } = await createDevicePair();
    server.addRecords(FAKE_CREDENTIALS.username, [task]);

    await interruptSync(deviceA, "/sync/pull", () => (deviceA.keyValueStore.isFull = true), startSync);

    expect(deviceA.getState().sync.cursor).toBeNull();
  });

  it("is used by the first pull after a restart", async () => {
    const { deviceA, server, getNow } = await createDevicePair();
    server.addRecords(FAKE_CREDENTIALS.username, [task]);
    await deviceA.dispatch(startSync());

    await syncDevices(await restartDevice(deviceA));

    expect(deviceA.connection.requests.at(-1).since).toBe(getNow().toISOString());
  });
});

describe("the periodic full pull", () => {
  it("is not made within 7 days of server time, whatever the device's clock says", async () => {
    const { createDevice, advanceClock, getNow } = createSyncFixture([task]);
    const getDeviceNow = vi.fn(getNow);
    const device = await signInAndSync(await createDevice({ getNow: getDeviceNow }));
    getDeviceNow.mockReturnValue(new Date("2030-01-01"));
    advanceClock(6 * millisecondsInDay);

    await syncDevices(device);

    expect(device.connection.requests.at(-1).since).not.toBeNull();
  });
});

describe("a first sync of 10,000 records", () => {
  const records = Array.from({ length: 10_000 }, () => buildTask());
  const { createDevice } = createSyncFixture(records);

  it("merges the first page before it requests the next", async () => {
    const device = await createDevice();
    await device.dispatch(signIn(FAKE_CREDENTIALS));
    device.connection.holdNextResponse().release();

    const state = await interruptSync(device, "/sync/pull", device.getState);

    expect(selectTasks(state)).toHaveLength(1000);
    expect(selectIsFirstSyncInProgress(state)).toBe(true);
  });

  it("merges later pages together", async () => {
    const device = await createDevice();
    const taskCounts = new Set();
    device.subscribe(() => taskCounts.add(selectTasks(device.getState()).length));

    await signInAndSync(device);

    expect([...taskCounts]).toEqual([0, 1000, 2000, 3000, 4000, 6000, 8000, 10_000]);
  });

  it("saves every record with one write of each key", async () => {
    const device = await signInAndSync(await createDevice());

    const writtenKeys = device.keyValueStore.writeLog.flat().filter((key) => key.includes("records"));
    expect(writtenKeys).toEqual([...new Set(writtenKeys)]);
    expect(listTaskTitles(await restartDevice(device))).toHaveLength(10_000);
  });
});

describe("completeFullPull", () => {
  it("pulls, pushes nothing and resolves with true", async () => {
    const { deviceA } = await createDevicePair([task]);
    deviceA.dispatch(createTask({ title: "Local" }));

    expect(await deviceA.dispatch(completeFullPull())).toBe(true);
    expect(deviceA.connection.requests).toMatchObject([{ path: "/sync/pull", since: null }]);
  });

  it("resolves with false when the server is unreachable", async () => {
    const { deviceA } = await createDevicePair();
    deviceA.setConnected(false);

    expect(await deviceA.dispatch(completeFullPull())).toBe(false);
  });
});

import { millisecondsInMinute } from "date-fns/constants";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { buildTask } from "../../../test/builders";
import {
  createDevicePair,
  createSyncFixture,
  interruptSync,
  listServerTaskTitles,
  restartDevice,
  signInAndSync,
  syncDevices,
} from "../../../test/syncDevices";
import { FAKE_CREDENTIALS } from "../../../test/syncEnvironment";
import { MAX_LIVE_RECORD_COUNT } from "../../core/syncProtocol";
import { REQUEST_TIMEOUT_MS } from "../../network/httpRequest";
import { saveChanges } from "../persistenceThunks";
import { createTask, updateTask } from "../taskThunks";
import { MAX_BATCH_BYTE_COUNT } from "./push";
import { selectPendingCount, selectPushableRecords, selectRejectedChanges } from "./queueSelectors";
import { selectSyncStatus } from "./syncSelectors";
import { syncNow } from "./syncThunks";

const task = buildTask({ title: "Original" });

function listPushedBatches(device) {
  return device.connection.requests.filter(({ path }) => path === "/sync/push").map(({ body }) => body.changes);
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

describe("a push", () => {
  it("empties the queue", async () => {
    const { deviceA } = await createDevicePair();
    deviceA.dispatch(createTask({ title: "Call supplier" }));

    await syncDevices(deviceA);

    expect(selectPendingCount(deviceA.getState())).toBe(0);
  });

  it("sets lastSyncAt", async () => {
    const { deviceA, advanceClock, getNow } = await createDevicePair();
    deviceA.dispatch(createTask({ title: "Call supplier" }));
    advanceClock(millisecondsInMinute);

    await syncDevices(deviceA);

    expect(deviceA.getState().settings.lastSyncAt).toBe(getNow().toISOString());
  });

  it("leaves an edit made during the request queued for the next run", async () => {
    const { deviceA, server } = await createDevicePair([task]);
    deviceA.dispatch(updateTask(task.id, { title: "v1" }));

    await interruptSync(deviceA, "/sync/push", () => deviceA.dispatch(updateTask(task.id, { title: "v2" })));
    const pendingCount = selectPendingCount(deviceA.getState());
    await syncDevices(deviceA);

    expect(pendingCount).toBe(1);
    expect(listServerTaskTitles(server)).toEqual(["v2"]);
  });

  it("sends at most 500 records per request", async () => {
    const device = await createSyncFixture().createDevice({ records: Array.from({ length: 1001 }, () => buildTask()) });

    await signInAndSync(device);

    expect(listPushedBatches(device).map((batch) => batch.length)).toEqual([500, 500, 1]);
  });

  it("splits long records by their size in UTF-8", async () => {
    const records = Array.from({ length: 200 }, () => buildTask({ note: "仮".repeat(1000), sortOrder: 0 }));
    const batchSize = Math.floor(MAX_BATCH_BYTE_COUNT / Buffer.byteLength(JSON.stringify(records[0])));
    const device = await createSyncFixture().createDevice({ records });

    await signInAndSync(device);

    expect(listPushedBatches(device).map((batch) => batch.length)).toEqual([batchSize, 200 - batchSize]);
  });

  it("sends no record that is not saved locally", async () => {
    const { createDevice, server } = createSyncFixture();
    const device = await signInAndSync(await createDevice());
    await device.dispatch(saveChanges());
    device.keyValueStore.isFull = true;
    device.dispatch(createTask({ title: "Unsaved" }));

    await syncDevices(device);

    expect(listServerTaskTitles(server)).toEqual([]);
  });
});

describe.each([
  ["unauthorized", "sessionExpired"],
  ["serverError", "retrying"],
  ["timeout", "retrying"],
  ["htmlResponse", "retrying"],
  ["networkError", "retrying"],
  ["rateLimited", "retrying"],
  ["lostResponse", "retrying"],
])("the fault %s", (fault, expectedStatus) => {
  async function syncWithFault() {
    const { deviceA } = await createDevicePair();
    deviceA.dispatch(createTask({ title: "Call supplier" }));
    deviceA.connection.failNextRequest(fault);
    await Promise.all([syncDevices(deviceA), vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS)]);
    return deviceA;
  }

  it("leaves the queue intact", async () => {
    const device = await restartDevice(await syncWithFault());

    expect(selectPushableRecords(device.getState())).toMatchObject([{ title: "Call supplier" }]);
  });

  it(`sets the status to ${expectedStatus}`, async () => {
    const device = await syncWithFault();

    expect(selectSyncStatus(device.getState())).toBe(expectedStatus);
  });
});

describe("a rejected record", () => {
  async function pushToFullAccount() {
    const { deviceA, server } = await createDevicePair([task]);
    server.setLiveRecordCount(FAKE_CREDENTIALS.username, MAX_LIVE_RECORD_COUNT);
    const { createdId } = deviceA.dispatch(createTask({ title: "Over the limit" }));
    deviceA.dispatch(updateTask(task.id, { title: "Renamed" }));
    await syncDevices(deviceA);
    server.setLiveRecordCount(FAKE_CREDENTIALS.username, 1);
    return { deviceA, server, createdId };
  }

  it("stays on the device and is listed with the server's message", async () => {
    const { deviceA } = await pushToFullAccount();

    expect(selectSyncStatus(deviceA.getState())).toBe("rejected");
    expect(selectRejectedChanges(deviceA.getState())).toMatchObject([
      { record: { title: "Over the limit" }, message: expect.stringContaining("limit") },
    ]);
  });

  it("blocks no other record", async () => {
    const { server } = await pushToFullAccount();

    expect(listServerTaskTitles(server)).toEqual(["Renamed"]);
  });

  it("is not sent again by the next automatic run", async () => {
    const { deviceA } = await pushToFullAccount();

    await syncDevices(deviceA);

    expect(listPushedBatches(deviceA)).toHaveLength(1);
  });

  it("is sent again after an edit", async () => {
    const { deviceA, server, createdId } = await pushToFullAccount();

    deviceA.dispatch(updateTask(createdId, { title: "Edited" }));
    await syncDevices(deviceA);

    expect(listServerTaskTitles(server)).toContain("Edited");
  });

  it("is sent again by syncNow", async () => {
    const { deviceA, server } = await pushToFullAccount();

    await deviceA.dispatch(syncNow());

    expect(listServerTaskTitles(server)).toContain("Over the limit");
  });
});

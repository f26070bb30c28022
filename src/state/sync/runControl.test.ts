import { describe, expect, it } from "vitest";
import { buildTask } from "../../../test/builders";
import {
  createDevicePair,
  interruptSync,
  listRequestPaths,
  listTaskTitles,
  syncDevices,
} from "../../../test/syncDevices";
import { FAKE_CREDENTIALS } from "../../../test/syncEnvironment";
import { createTask } from "../taskThunks";
import { signOut } from "./sessionThunks";
import { setSyncEnabled } from "./syncThunks";

const task = buildTask();

describe("concurrent runs", () => {
  it("execute one after the other", async () => {
    const { deviceA } = await createDevicePair();
    deviceA.dispatch(createTask({ title: "Call supplier" }));

    await Promise.all([syncDevices(deviceA), syncDevices(deviceA), syncDevices(deviceA)]);

    expect(listRequestPaths(deviceA)).toEqual(["/sync/push", "/sync/pull", "/sync/pull", "/sync/pull"]);
  });
});

describe.each([
  ["signOut", () => signOut()],
  ["switching sync off", () => setSyncEnabled(false)],
])("a response that arrives after %s", (_name, stopSync) => {
  it("is discarded", async () => {
    const { deviceA, server } = await createDevicePair();
    server.addRecords(FAKE_CREDENTIALS.username, [task]);

    await interruptSync(deviceA, "/sync/pull", () => deviceA.dispatch(stopSync()));

    expect(listTaskTitles(deviceA)).toEqual([]);
    expect(deviceA.getState().sync.cursor).toBeNull();
  });

  it("causes no further sync request", async () => {
    const { deviceA } = await createDevicePair();
    deviceA.dispatch(createTask({ title: "Call supplier" }));

    await interruptSync(deviceA, "/sync/push", () => deviceA.dispatch(stopSync()));

    expect(listRequestPaths(deviceA)).not.toContain("/sync/pull");
  });
});

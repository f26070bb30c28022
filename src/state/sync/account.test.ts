import { millisecondsInMinute } from "date-fns/constants";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { buildTask } from "../../../test/builders";
import { FAKE_SERVER_URL } from "../../../test/fakeSyncServer";
import {
  createDevicePair,
  createSyncFixture,
  listRequestPaths,
  listServerTaskTitles,
  listTaskTitles,
  restartDevice,
  signInAndSync,
  syncDevices,
} from "../../../test/syncDevices";
import { FAKE_CREDENTIALS } from "../../../test/syncEnvironment";
import { createTask } from "../taskThunks";
import { changePassword, deleteAccount } from "./accountThunks";
import { selectPendingCount } from "./queueSelectors";
import { signOut } from "./sessionThunks";
import { createAccount, resetPassword, signIn } from "./signInThunks";
import { selectAccount, selectSyncStatus } from "./syncSelectors";
import { setSyncEnabled, syncNow } from "./syncThunks";

const NEW_PASSWORD = "another long password";
const NEW_CREDENTIALS = { username: "ren", password: NEW_PASSWORD };
const task = buildTask({ title: "On the server" });

describe("createAccount", () => {
  it("returns the recovery code", async () => {
    const device = await createSyncFixture().createDevice();

    const result = await device.dispatch(createAccount(NEW_CREDENTIALS));

    expect(result).toEqual({ ok: true, isAccountSwitchPending: false, recoveryCode: expect.any(String) });
  });

  it("signs in under the canonical username", async () => {
    const device = await createSyncFixture().createDevice();

    await device.dispatch(createAccount({ ...NEW_CREDENTIALS, username: " Ｒｅｎ " }));

    expect(selectAccount(device.getState())).toMatchObject({ username: "ren", serverUrl: FAKE_SERVER_URL });
  });

  it("returns usernameTaken for an existing username", async () => {
    const device = await createSyncFixture().createDevice();

    expect(await device.dispatch(createAccount(FAKE_CREDENTIALS))).toEqual({ ok: false, error: "usernameTaken" });
  });

  it("syncs until the app closes when the token cannot be stored", async () => {
    const device = await createSyncFixture().createDevice();
    vi.spyOn(device.options.tokenStore, "writeToken").mockRejectedValue(new Error("Keychain error"));

    await device.dispatch(createAccount(NEW_CREDENTIALS));

    expect(await device.dispatch(syncNow())).toBe(true);
  });
});

describe("signIn", () => {
  it("is followed by a full pull before any push", async () => {
    const { deviceA } = await createDevicePair([task]);
    await deviceA.dispatch(signOut());
    deviceA.dispatch(createTask({ title: "Local" }));

    await signInAndSync(deviceA);

    expect(deviceA.connection.requests.slice(2)).toMatchObject([
      { path: "/sync/pull", since: null },
      { path: "/sync/push" },
    ]);
  });

  it.each([
    [{ password: "a wrong password" }, "invalidCredentials"],
    [{ username: "みか" }, "invalidInput"],
    [{ serverAddress: "" }, "invalidAddress"],
    [{ serverAddress: "http://sync.toido.test" }, "insecureAddress"],
    [{ serverAddress: "sync.toido.test/blog" }, "notSyncServer"],
  ])("with %j returns %s and stays signed out", async (input, error) => {
    const device = await createSyncFixture().createDevice();

    expect(await device.dispatch(signIn({ ...FAKE_CREDENTIALS, ...input }))).toEqual({ ok: false, error });
    expect(selectSyncStatus(device.getState())).toBe("signedOut");
  });

  it.each([
    ["networkError", { error: "unreachable" }],
    ["serverError", { error: "serverError" }],
    ["htmlResponse", { error: "notSyncServer" }],
    ["rateLimited", { error: "rateLimited", retryAfterMs: millisecondsInMinute }],
  ])("with the fault %s returns %j", async (fault, expectedFailure) => {
    const device = await createSyncFixture().createDevice();
    device.connection.setFault(fault);

    expect(await device.dispatch(signIn(FAKE_CREDENTIALS))).toEqual({ ok: false, ...expectedFailure });
  });

  it("resumes the queue after a 401", async () => {
    const { deviceA, server } = await createDevicePair();
    deviceA.dispatch(createTask({ title: "Queued" }));
    server.revokeTokens(FAKE_CREDENTIALS.username);
    await syncDevices(deviceA);

    await signInAndSync(deviceA);

    expect(listServerTaskTitles(server)).toEqual(["Queued"]);
  });

  it("lasts through a launch at which the token store is unreadable", async () => {
    const { deviceA } = await createDevicePair();
    vi.spyOn(deviceA.options.tokenStore, "readToken").mockRejectedValueOnce(new Error("Keychain is locked"));
    const device = await restartDevice(deviceA);

    const outcomes = [await device.dispatch(syncNow()), await device.dispatch(syncNow())];

    expect(outcomes).toEqual([false, true]);
  });
});

describe("signOut", () => {
  it("keeps the records and the queue", async () => {
    const { deviceA } = await createDevicePair([task]);
    deviceA.dispatch(createTask({ title: "Queued" }));

    await deviceA.dispatch(signOut());

    expect(listTaskTitles(deviceA)).toEqual(["On the server", "Queued"]);
    expect(selectPendingCount(deviceA.getState())).toBe(1);
  });

  it("revokes and erases the token without waiting for the server", async () => {
    const { deviceA } = await createDevicePair();
    onTestFinished(deviceA.connection.holdNextResponse().release);

    await deviceA.dispatch(signOut());

    expect(deviceA.connection.requests).toMatchObject([{ method: "DELETE", path: "/auth/session" }]);
    expect(await deviceA.options.tokenStore.readToken()).toBeNull();
  });

  it("makes no request while sync is switched off", async () => {
    const { deviceA } = await createDevicePair();
    deviceA.dispatch(setSyncEnabled(false));

    await deviceA.dispatch(signOut());

    expect(listRequestPaths(deviceA)).toEqual([]);
  });
});

describe("passwords", () => {
  it("resetPassword signs in and returns a new recovery code", async () => {
    const { server, createDevice } = createSyncFixture();
    const { recoveryCode } = server.addAccount({ ...FAKE_CREDENTIALS, username: "ren" });
    const device = await createDevice();

    const result = await device.dispatch(resetPassword({ username: "ren", recoveryCode, newPassword: NEW_PASSWORD }));

    expect(result).toMatchObject({ ok: true, recoveryCode: expect.not.stringContaining(recoveryCode) });
    expect(await device.dispatch(syncNow())).toBe(true);
  });

  it("changePassword ends the sessions of other devices only", async () => {
    const { deviceA, deviceB } = await createDevicePair();

    await deviceA.dispatch(changePassword({ currentPassword: FAKE_CREDENTIALS.password, newPassword: NEW_PASSWORD }));
    await syncDevices(deviceA, deviceB);

    expect(selectSyncStatus(deviceA.getState())).toBe("synced");
    expect(selectSyncStatus(deviceB.getState())).toBe("sessionExpired");
  });

  it("changePassword with a revoked token ends the session", async () => {
    const { deviceA, server } = await createDevicePair();
    server.revokeTokens(FAKE_CREDENTIALS.username);

    await deviceA.dispatch(changePassword({ currentPassword: FAKE_CREDENTIALS.password, newPassword: NEW_PASSWORD }));

    expect(selectSyncStatus(deviceA.getState())).toBe("sessionExpired");
  });
});

describe("deleteAccount", () => {
  it("signs out and keeps this device's records", async () => {
    const { deviceA } = await createDevicePair([task]);

    await deviceA.dispatch(deleteAccount({ password: FAKE_CREDENTIALS.password }));

    expect(selectSyncStatus(deviceA.getState())).toBe("signedOut");
    expect(listTaskTitles(deviceA)).toEqual([task.title]);
  });

  it("returns wrongPassword and stays signed in", async () => {
    const { deviceA } = await createDevicePair();

    const result = await deviceA.dispatch(deleteAccount({ password: "a wrong password" }));

    expect(result).toEqual({ ok: false, error: "wrongPassword" });
    expect(selectSyncStatus(deviceA.getState())).toBe("synced");
  });
});

import { selectTasks } from "../src/state/recordSelectors";
import type { AppStore } from "../src/state/store";
import { signIn } from "../src/state/sync/signInThunks";
import { syncChanges } from "../src/state/sync/syncThunks";
import { TEST_NOW } from "./builders";
import { createTestStore, type TestStoreOptions } from "./createTestStore";
import { createFakeSyncServer, type FakeSyncServer } from "./fakeSyncServer";
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from "./memoryKeyValueStore";
import { buildStoredValues, type SeedData } from "./storedValues";
import { createSyncEnvironment, FAKE_CREDENTIALS, type SyncEnvironment } from "./syncEnvironment";

/** A real store without background jobs: it syncs only when the test says so. */
export interface TestDevice extends SyncEnvironment, Pick<AppStore, "dispatch" | "getState"> {
  keyValueStore: MemoryKeyValueStore;
}

/** A fake server with one account, and the clock that it shares with its devices. */
export interface SyncFixture {
  server: FakeSyncServer;
  getNow: () => Date;
  advanceClock: (durationMs: number) => void;
  /** The device starts signed out. */
  createDevice: (overrides?: TestStoreOptions) => Promise<TestDevice>;
}

async function launchDevice(environment: SyncEnvironment, keyValueStore: MemoryKeyValueStore): Promise<TestDevice> {
  const store = await createTestStore({ ...environment.options, keyValueStore });
  return { ...environment, ...store, keyValueStore };
}

/** Launches a new store on a copy of the durable values, as after a crash. */
export function restartDevice(device: TestDevice): Promise<TestDevice> {
  return launchDevice(device, createMemoryKeyValueStore(device.keyValueStore.values));
}

export function createSyncFixture(serverRecords: SeedData["records"] = []): SyncFixture {
  let nowMs = Date.parse(TEST_NOW);
  const getNow = (): Date => new Date(nowMs);
  const server = createFakeSyncServer({ getNow: () => getNow().toISOString() });
  server.addAccount(FAKE_CREDENTIALS);
  server.addRecords(FAKE_CREDENTIALS.username, serverRecords);
  return {
    server,
    getNow,
    advanceClock(durationMs) {
      nowMs += durationMs;
      server.purgeTombstones();
    },
    createDevice(overrides = {}) {
      const environment = createSyncEnvironment(server);
      const options = { ...environment.options, getNow, ...overrides };
      return launchDevice({ ...environment, options }, createMemoryKeyValueStore(buildStoredValues(overrides)));
    },
  };
}

/** Runs one sync on each device, in order. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    await device.dispatch(syncChanges());
  }
}

/** Runs one sync, and returns the result of `callback`, called while a response for `path`, or any, is in flight. */
export async function interruptSync<Result>(
  device: TestDevice,
  path: string | undefined,
  callback: () => Result | Promise<Result>,
  startSync = syncChanges,
): Promise<Result> {
  const response = device.connection.holdNextResponse(path);
  const completion = device.dispatch(startSync());
  await response.received;
  const result = await callback();
  response.release();
  await completion;
  return result;
}

export async function signInAndSync(device: TestDevice, credentials = FAKE_CREDENTIALS): Promise<TestDevice> {
  await device.dispatch(signIn(credentials));
  await syncDevices(device);
  return device;
}

/** Returns two signed-in devices that have pulled `serverRecords`, with empty request logs. */
export async function createDevicePair(
  serverRecords: SeedData["records"] = [],
): Promise<SyncFixture & { deviceA: TestDevice; deviceB: TestDevice }> {
  const fixture = createSyncFixture(serverRecords);
  const deviceA = await signInAndSync(await fixture.createDevice());
  const deviceB = await signInAndSync(await fixture.createDevice());
  [deviceA, deviceB].forEach((device) => device.connection.requests.splice(0));
  return { ...fixture, deviceA, deviceB };
}

export function listTaskTitles(device: TestDevice): string[] {
  return selectTasks(device.getState())
    .map((task) => task.title)
    .sort();
}

export function listServerTaskTitles(server: FakeSyncServer, username = FAKE_CREDENTIALS.username): string[] {
  return server
    .getRecords(username)
    .flatMap((record) => (!record.deleted && record.type === "task" ? [record.title] : []))
    .sort();
}

export function listRequestPaths(device: SyncEnvironment): string[] {
  return device.connection.requests.map((request) => request.path);
}

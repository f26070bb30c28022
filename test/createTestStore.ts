import type { AppDependencies } from "../src/state/dependencies";
import { loadData, saveChanges } from "../src/state/persistenceThunks";
import { type AppStore, createAppStore } from "../src/state/store";
import { generateTestId, TEST_NOW } from "./builders";
import { createMemoryKeyValueStore } from "./memoryKeyValueStore";
import { createMemoryTokenStore } from "./memoryTokenStore";
import { buildStoredValues, type SeedData } from "./storedValues";

/** `SeedData` fills a new key-value store. To simulate a restart, pass an existing `keyValueStore`. */
export type TestStoreOptions = SeedData & Partial<AppDependencies>;

export function createTestDependencies({
  records,
  settings,
  sync,
  ...overrides
}: TestStoreOptions = {}): AppDependencies {
  return {
    keyValueStore: createMemoryKeyValueStore(buildStoredValues({ records, settings, sync })),
    tokenStore: createMemoryTokenStore(),
    fetch: () => Promise.reject(new TypeError("Network request failed")),
    defaultServerUrl: null,
    getRandomNumber: () => 0.5,
    getNow: () => new Date(TEST_NOW),
    generateId: generateTestId,
    subscribeToForeground: () => () => undefined,
    subscribeToConnectivity: () => () => undefined,
    ...overrides,
  };
}

/** Returns the real store on in-memory dependencies, after its first load. */
export async function createTestStore(options: TestStoreOptions = {}): Promise<AppStore> {
  const store = createAppStore(createTestDependencies(options));
  await store.dispatch(loadData());
  await store.dispatch(saveChanges());
  return store;
}

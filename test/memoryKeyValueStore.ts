import type { KeyValueStore } from "../src/core/keyValueStore";

const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export interface MemoryKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  /** The keys of each successful `writeValues` call. */
  writeLog: string[][];
  /** While true, every write fails. */
  isFull: boolean;
}

/** Like Android's AsyncStorage, it cannot hold a value over 2 MB. */
export function createMemoryKeyValueStore(
  initialValues: Iterable<readonly [string, string]> = [],
): MemoryKeyValueStore {
  const store: MemoryKeyValueStore = {
    values: new Map(initialValues),
    writeLog: [],
    isFull: false,
    readValues: (keys) => Promise.resolve(keys.map((key) => store.values.get(key) ?? null)),
    writeValues(pairs) {
      if (store.isFull) {
        return Promise.reject(new Error("Database or disk is full"));
      }
      if (pairs.some(([, value]) => Buffer.byteLength(value) > MAX_VALUE_BYTES)) {
        return Promise.reject(new Error(`A value exceeds MAX_VALUE_BYTES=${MAX_VALUE_BYTES}`));
      }
      pairs.forEach(([key, value]) => store.values.set(key, value));
      store.writeLog.push(pairs.map(([key]) => key));
      return Promise.resolve();
    },
  };
  return store;
}

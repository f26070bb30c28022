import { createStore, getMany, setMany } from "idb-keyval";
import type { KeyValueStore } from "../core/keyValueStore";
import { DATABASE_NAME, OBJECT_STORE_NAME } from "./indexedDbNames";

export function createKeyValueStore(): KeyValueStore {
  const objectStore = createStore(DATABASE_NAME, OBJECT_STORE_NAME);

  // Asks the browser not to evict the data. `navigator.storage` exists in secure contexts only.
  if (window.isSecureContext) {
    void navigator.storage.persist();
  }

  return {
    async readValues(keys) {
      const values = await getMany<string | undefined>([...keys], objectStore);
      return values.map((value) => value ?? null);
    },

    async writeValues(pairs) {
      await setMany(
        pairs.map(([key, value]) => [key, value]),
        objectStore,
      );
    },
  };
}

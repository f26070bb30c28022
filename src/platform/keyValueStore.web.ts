import { getMany } from "idb-keyval";
import type { KeyValueStore } from "../core/keyValueStore";
import { objectStore, writeAsOwner } from "./storageOwner.web";

export function createKeyValueStore(): KeyValueStore {
  // Asks the browser not to evict the data. `navigator.storage` exists in secure contexts only.
  if (window.isSecureContext) {
    void navigator.storage.persist();
  }

  return {
    async readValues(keys) {
      const values = await getMany<string | undefined>([...keys], objectStore);
      return values.map((value) => value ?? null);
    },

    writeValues: (pairs) => writeAsOwner((store) => pairs.forEach(([key, value]) => store.put(value, key))),
  };
}

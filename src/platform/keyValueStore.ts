import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStore } from "../core/keyValueStore";

export function createKeyValueStore(): KeyValueStore {
  // After iOS fails to read a value's file, AsyncStorage reports that key as never written until the app restarts.
  // A retry must reject instead, or the next write would replace the unread value.
  const keysStoredBeforeFailure = new Set<string>();

  return {
    async readValues(keys) {
      const storedKeys = await AsyncStorage.getAllKeys();
      const unreadableKey = keys.find((key) => keysStoredBeforeFailure.has(key) && !storedKeys.includes(key));
      if (unreadableKey !== undefined) {
        throw new Error(`The value of key "${unreadableKey}" is unreadable until the app restarts.`);
      }
      try {
        const pairs = await AsyncStorage.multiGet(keys);
        return pairs.map(([, value]) => value ?? null);
      } catch (error) {
        storedKeys.forEach((key) => keysStoredBeforeFailure.add(key));
        throw error;
      }
    },

    async writeValues(pairs) {
      // `multiSet` throws on an empty array.
      if (pairs.length > 0) {
        await AsyncStorage.multiSet(pairs);
      }
    },
  };
}

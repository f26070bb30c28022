import AsyncStorage from "@react-native-async-storage/async-storage";

import { createKeyValueStore } from "./keyValueStore";

it("reads values in the order of the keys, with null for a missing key", async () => {
  const store = createKeyValueStore();
  await store.writeValues([
    ["a", "1"],
    ["b", "2"],
  ]);

  expect(await store.readValues(["b", "missing", "a"])).toEqual(["2", null, "1"]);
});

it("reads a value on a retry after a temporary failure", async () => {
  const store = createKeyValueStore();
  await store.writeValues([["a", "1"]]);
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error("Database is locked"));
  await expect(store.readValues(["a"])).rejects.toThrow("Database is locked");

  expect(await store.readValues(["a"])).toEqual(["1"]);
});

it("rejects a retry for a key that iOS removed from its manifest after a failed read", async () => {
  const store = createKeyValueStore();
  await store.writeValues([["a", "1"]]);
  jest.mocked(AsyncStorage.multiGet).mockImplementationOnce(async () => {
    await AsyncStorage.removeItem("a");
    throw new Error("Failed to read storage file.");
  });
  await expect(store.readValues(["a"])).rejects.toThrow("Failed to read storage file.");

  await expect(store.readValues(["a"])).rejects.toThrow('key "a" is unreadable');
});

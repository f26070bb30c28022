import { expect, it } from "vitest";

import { TEST_DEVICE_ID } from "../../test/builders";
import { createMemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { createDeviceStorage } from "./deviceStorage";

it("does not write a value that was enqueued before the latest load", async () => {
  const keyValueStore = createMemoryKeyValueStore();
  const storage = createDeviceStorage(keyValueStore);
  await storage.loadData();
  storage.enqueueDocument("deviceId", TEST_DEVICE_ID);

  await storage.loadData();
  await storage.flushWrites();

  expect(keyValueStore.writeLog).toEqual([]);
});

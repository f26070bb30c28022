import type { KeyValueStore } from "../core/keyValueStore";
import { serializeValue } from "./storageFormat";

interface WriteQueue {
  /** Replaces the unwritten data of `key`. `data` must not be mutated afterwards. */
  enqueueValue: (key: string, data: unknown) => void;
  /** Writes all queued values in one call, after any earlier write. If it rejects, the values stay queued. */
  flushValues: () => Promise<void>;
  discardValues: () => void;
}

export function createWriteQueue(keyValueStore: KeyValueStore): WriteQueue {
  const queuedData = new Map<string, unknown>();
  let lastWrite = Promise.resolve();

  async function writeQueuedValues(): Promise<void> {
    const batch = [...queuedData];
    if (batch.length === 0) {
      return;
    }
    await keyValueStore.writeValues(batch.map(([key, data]) => [key, serializeValue(data)]));
    for (const [key, data] of batch) {
      // A key that was enqueued again during the write stays queued.
      if (queuedData.get(key) === data) {
        queuedData.delete(key);
      }
    }
  }

  return {
    enqueueValue(key, data) {
      queuedData.set(key, data);
    },
    flushValues() {
      lastWrite = lastWrite.then(writeQueuedValues, writeQueuedValues);
      return lastWrite;
    },
    discardValues() {
      queuedData.clear();
    },
  };
}

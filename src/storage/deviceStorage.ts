import { groupByKey } from "../core/collections";
import type { KeyValueStore } from "../core/keyValueStore";
import type { RecordEntry, RecordReference } from "../core/records";
import type { Documents } from "./documents";
import { ALL_STORAGE_KEYS, getBucketKey, getDocumentKey, parseStorage } from "./storageFormat";
import { createWriteQueue } from "./writeQueue";

export interface StoredData {
  documents: Partial<Documents>;
  entries: RecordEntry[];
}

/** The new entry of a record, or undefined to remove the record from storage. */
export interface EntryUpdate extends RecordReference {
  entry: RecordEntry | undefined;
}

export interface DeviceStorage {
  /** Returns every stored value by key, unparsed. */
  readRawValues(): Promise<Record<string, string>>;
  /** Rejects if a value is damaged or has a newer format. Writing is disabled until a load succeeds. */
  loadData(): Promise<StoredData>;
  enqueueDocument<Name extends keyof Documents>(name: Name, data: Documents[Name]): void;
  enqueueEntries(updates: readonly EntryUpdate[]): void;
  /** Writes the keys that have changed. If it rejects, the next call writes them again. */
  flushWrites(): Promise<void>;
}

function getRecordKey({ type, id }: RecordReference): string {
  return `${type}/${id}`;
}

function updateBucket(entries: readonly RecordEntry[], updates: readonly EntryUpdate[]): RecordEntry[] {
  const updatedEntries = new Map(updates.map((update) => [getRecordKey(update), update.entry]));
  const unchangedEntries = entries.filter((entry) => !updatedEntries.has(getRecordKey(entry.record)));
  return [...unchangedEntries, ...updatedEntries.values()].filter((entry) => entry !== undefined);
}

export function createDeviceStorage(keyValueStore: KeyValueStore): DeviceStorage {
  const writeQueue = createWriteQueue(keyValueStore);
  let entriesByBucketKey = new Map<string, RecordEntry[]>();
  let isLoaded = false;

  async function readRawValues(): Promise<Record<string, string>> {
    const values = await keyValueStore.readValues(ALL_STORAGE_KEYS);
    return Object.fromEntries(
      ALL_STORAGE_KEYS.flatMap((key, index) => (typeof values[index] === "string" ? [[key, values[index]]] : [])),
    );
  }

  function enqueueValue(key: string, data: unknown): void {
    if (!isLoaded) {
      throw new Error(`Key ${key} cannot be written before a successful load`);
    }
    writeQueue.enqueueValue(key, data);
  }

  return {
    readRawValues,
    async loadData() {
      isLoaded = false;
      const parsed = parseStorage(await readRawValues());
      entriesByBucketKey = parsed.entriesByBucketKey;
      isLoaded = true;
      return { documents: parsed.documents, entries: [...entriesByBucketKey.values()].flat() };
    },
    enqueueDocument(name, data) {
      enqueueValue(getDocumentKey(name), data);
    },
    enqueueEntries(updates) {
      for (const [key, bucketUpdates] of groupByKey(updates, (update) => getBucketKey(update.id))) {
        const entries = updateBucket(entriesByBucketKey.get(key) ?? [], bucketUpdates);
        enqueueValue(key, entries);
        entriesByBucketKey.set(key, entries);
      }
    },
    flushWrites: writeQueue.flushValues,
  };
}

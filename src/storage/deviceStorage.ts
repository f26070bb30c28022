import { groupByKey } from "../core/collections";
import type { ConflictCopy } from "../core/conflictCopies";
import type { KeyValueStore } from "../core/keyValueStore";
import type { RecordEntry, RecordReference } from "../core/records";
import type { Documents } from "./documents";
import { ALL_STORAGE_KEYS, getBucketKey, getDocumentKey, parseStorage, type StoredEntry } from "./storageFormat";
import { createWriteQueue } from "./writeQueue";

export interface StoredData {
  documents: Partial<Documents>;
  entries: RecordEntry[];
  conflictCopies: ConflictCopy[];
}

/** The new entry of a record, or undefined to remove the record from storage. */
export interface EntryUpdate extends RecordReference {
  entry: StoredEntry | undefined;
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

/** The entries of one storage key, by record key. */
type Bucket = Map<string, StoredEntry>;

function getRecordKey({ type, id }: RecordReference): string {
  return `${type}/${id}`;
}

function createBucket(entries: readonly StoredEntry[]): Bucket {
  return new Map(entries.map((entry) => [getRecordKey(entry.record), entry]));
}

export function createDeviceStorage(keyValueStore: KeyValueStore): DeviceStorage {
  const writeQueue = createWriteQueue(keyValueStore);
  let bucketsByKey = new Map<string, Bucket>();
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
      // A value left by a failed write would overwrite what another desktop window has stored since.
      writeQueue.discardValues();
      const { documents, entriesByBucketKey } = parseStorage(await readRawValues());
      const storedEntries = [...entriesByBucketKey.values()].flat();
      bucketsByKey = new Map([...entriesByBucketKey].map(([key, entries]) => [key, createBucket(entries)]));
      isLoaded = true;
      return {
        documents,
        entries: storedEntries.map(({ record, isPending, textEditTimes }) => ({ record, isPending, textEditTimes })),
        conflictCopies: storedEntries.flatMap((entry) => entry.conflictCopies ?? []),
      };
    },
    enqueueDocument(name, data) {
      enqueueValue(getDocumentKey(name), data);
    },
    enqueueEntries(updates) {
      for (const [key, bucketUpdates] of groupByKey(updates, (update) => getBucketKey(update.id))) {
        const bucket = bucketsByKey.get(key) ?? createBucket([]);
        for (const update of bucketUpdates) {
          if (update.entry) {
            bucket.set(getRecordKey(update), update.entry);
          } else {
            bucket.delete(getRecordKey(update));
          }
        }
        enqueueValue(key, [...bucket.values()]);
      }
    },
    flushWrites: writeQueue.flushValues,
  };
}

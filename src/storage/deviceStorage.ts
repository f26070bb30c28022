import { concatArrays, groupByKey } from "../core/collections";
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

function getRecordKey({ type, id }: RecordReference): string {
  return `${type}/${id}`;
}

function applyUpdates(entries: readonly StoredEntry[], updates: readonly EntryUpdate[]): StoredEntry[] {
  const updatedIds = new Set(updates.map((update) => update.id));
  const updatedEntriesByKey = new Map(updates.map((update) => [getRecordKey(update), update.entry]));
  return entries
    .filter(({ record }) => !(updatedIds.has(record.id) && updatedEntriesByKey.has(getRecordKey(record))))
    .concat([...updatedEntriesByKey.values()].filter((entry) => entry !== undefined));
}

function omitConflictCopies({ record, isPending, textEditTimes }: StoredEntry): RecordEntry {
  return { record, isPending, textEditTimes };
}

export function createDeviceStorage(keyValueStore: KeyValueStore): DeviceStorage {
  const writeQueue = createWriteQueue(keyValueStore);
  let bucketsByKey = new Map<string, StoredEntry[]>();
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
      const storedEntries = concatArrays([...entriesByBucketKey.values()]);
      bucketsByKey = entriesByBucketKey;
      isLoaded = true;
      return {
        documents,
        entries: storedEntries.map((entry) => (entry.conflictCopies ? omitConflictCopies(entry) : entry)),
        conflictCopies: storedEntries.flatMap((entry) => entry.conflictCopies ?? []),
      };
    },
    enqueueDocument(name, data) {
      enqueueValue(getDocumentKey(name), data);
    },
    enqueueEntries(updates) {
      for (const [key, bucketUpdates] of groupByKey(updates, (update) => getBucketKey(update.id))) {
        const entries = applyUpdates(bucketsByKey.get(key) ?? [], bucketUpdates);
        bucketsByKey.set(key, entries);
        enqueueValue(key, entries);
      }
    },
    flushWrites: writeQueue.flushValues,
  };
}

import { groupByKey } from "../src/core/collections";
import type { RecordEntry, SyncRecord } from "../src/core/records";
import { DEFAULT_SETTINGS, type Settings } from "../src/core/settings";
import { INITIAL_SYNC_STATE, type SyncState } from "../src/core/syncState";
import { getBucketKey, getDocumentKey, serializeValue } from "../src/storage/storageFormat";

export interface SeedData {
  records?: readonly SyncRecord[];
  settings?: Partial<Settings>;
  sync?: SyncState;
}

/** Returns the key-value pairs of a device that has finished onboarding and holds `records`, all pending. */
export function buildStoredValues({
  records = [],
  settings,
  sync = INITIAL_SYNC_STATE,
}: SeedData): [key: string, value: string][] {
  const entries = records.map((record): RecordEntry => ({ record, isPending: true, textEditTimes: {} }));
  const buckets = groupByKey(entries, (entry) => getBucketKey(entry.record.id));
  return [
    [getDocumentKey("settings"), serializeValue({ ...DEFAULT_SETTINGS, onboardingDone: true, ...settings })],
    [getDocumentKey("sync"), serializeValue(sync)],
    ...[...buckets].map(([key, bucket]): [string, string] => [key, serializeValue(bucket)]),
  ];
}

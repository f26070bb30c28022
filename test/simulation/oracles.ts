import { isDeepStrictEqual } from "node:util";

import { getTextFields } from "../../src/core/entries";
import type { SyncRecord } from "../../src/core/records";
import { compareVersions } from "../../src/core/versions";
import type { RootState } from "../../src/state/rootState";
import { listRecords, selectPendingCount } from "../../src/state/sync/queueSelectors";
import type { UserHistory } from "./history";

function indexLiveRecords(records: readonly SyncRecord[]): Map<string, SyncRecord> {
  return new Map(records.filter((record) => !record.deleted).map((record) => [record.id, record]));
}

/** Every device has an empty queue and exactly the server's live records. */
export function findDivergence(states: readonly RootState[], serverRecords: readonly SyncRecord[]): string[] {
  const expectedRecords = indexLiveRecords(serverRecords);
  return states
    .filter(
      (state) =>
        selectPendingCount(state) > 0 ||
        !isDeepStrictEqual(indexLiveRecords(listRecords(state.entries)), expectedRecords),
    )
    .map((state) => `Divergence: deviceId=${state.deviceId} differs from the server`);
}

/** A live record is newer than every deletion of it. */
export function findRevivedRecords(states: readonly RootState[], { tombstones }: UserHistory): string[] {
  return tombstones
    .filter((tombstone) =>
      states.some((state) => {
        const record = state.entries[tombstone.type].get(tombstone.id)?.record;
        return record?.deleted === false && compareVersions(record, tombstone) <= 0;
      }),
    )
    .map(({ id }) => `Revived record: id=${id} is live and older than its deletion`);
}

/**
 * Every expected text is in a record or a conflict copy. The one exception is a text that a device showed as a conflict
 * copy of a record that the user deleted, because a deletion erases the record's copies.
 */
export function findLostTexts(states: readonly RootState[], history: UserHistory): string[] {
  const deletedIds = new Set(history.tombstones.map(({ id }) => id));
  const storedTexts = new Set(
    states.flatMap((state) => [
      ...listRecords(state.entries).flatMap((record) => [...getTextFields(record).values()]),
      ...state.conflictCopies.map((copy) => copy.text),
    ]),
  );
  return [...history.expectedTexts]
    .filter(
      ([text, recordId]) => !storedTexts.has(text) && !(history.copiedTexts.has(text) && deletedIds.has(recordId)),
    )
    .map(([text, recordId]) => `Lost text: "${text}" of id=${recordId}`);
}

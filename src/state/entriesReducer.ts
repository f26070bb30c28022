import type { UnknownAction } from "@reduxjs/toolkit";

import type { LiveRecord, RecordEntry, RecordReference, RecordType } from "../core/records";
import { dataLoaded, entriesRemoved, entriesStored } from "./sharedActions";

/** Entries by record type and id, tombstones included. */
export type EntriesState = { readonly [T in LiveRecord as T["type"]]: ReadonlyMap<string, RecordEntry<T>> };

const EMPTY_STATE: EntriesState = {
  issue: new Map(),
  task: new Map(),
  focusWeek: new Map(),
  weeklyReview: new Map(),
  dropLogEntry: new Map(),
};

type EntryMap = Map<string, RecordEntry>;

/** `mutate` receives a function that returns a copy of a type's Map. The other Maps keep their identity. */
function updateEntries(state: EntriesState, mutate: (getCopy: (type: RecordType) => EntryMap) => void): EntriesState {
  const copiesByType: Record<string, EntryMap> = {};
  mutate((type) => (copiesByType[type] ??= new Map<string, RecordEntry>(state[type])));
  return Object.keys(copiesByType).length === 0 ? state : { ...state, ...copiesByType };
}

function storeEntries(state: EntriesState, entries: readonly RecordEntry[]): EntriesState {
  return updateEntries(state, (getCopy) =>
    entries.forEach((entry) => getCopy(entry.record.type).set(entry.record.id, entry)),
  );
}

function removeEntries(state: EntriesState, references: readonly RecordReference[]): EntriesState {
  return updateEntries(state, (getCopy) => references.forEach(({ type, id }) => getCopy(type).delete(id)));
}

/** A Map keeps insertion order, and the sort that follows each edit is quickest on nearly sorted input. */
function presortEntries(entries: readonly RecordEntry[]): RecordEntry[] {
  return entries
    .map((entry) => ({ entry, sortOrder: "sortOrder" in entry.record ? entry.record.sortOrder : 0 }))
    .sort((left, right) => left.sortOrder - right.sortOrder)
    .map(({ entry }) => entry);
}

/** A plain reducer over Maps: `createSlice` would have Immer traverse and freeze every record at launch. */
export function reduceEntries(state: EntriesState = EMPTY_STATE, action: UnknownAction): EntriesState {
  if (dataLoaded.match(action)) {
    return storeEntries(EMPTY_STATE, presortEntries(action.payload.entries));
  }
  if (entriesStored.match(action)) {
    return storeEntries(state, action.payload);
  }
  return entriesRemoved.match(action) ? removeEntries(state, action.payload) : state;
}

import type { UnknownAction } from "@reduxjs/toolkit";

import { groupByKey } from "../core/collections";
import type { LiveRecord, RecordEntry, RecordReference } from "../core/records";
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

function storeEntries(state: EntriesState, entries: readonly RecordEntry[]): EntriesState {
  let nextState = state;
  for (const [type, entriesOfType] of groupByKey(entries, (entry) => entry.record.type)) {
    const entriesById = new Map<string, RecordEntry>(state[type]);
    entriesOfType.forEach((entry) => entriesById.set(entry.record.id, entry));
    nextState = { ...nextState, [type]: entriesById };
  }
  return nextState;
}

function removeEntries(state: EntriesState, references: readonly RecordReference[]): EntriesState {
  let nextState = state;
  for (const [type, referencesOfType] of groupByKey(references, (reference) => reference.type)) {
    const entriesById = new Map<string, RecordEntry>(state[type]);
    referencesOfType.forEach((reference) => entriesById.delete(reference.id));
    nextState = { ...nextState, [type]: entriesById };
  }
  return nextState;
}

/** A plain reducer over Maps: `createSlice` would have Immer traverse and freeze every record at launch. */
export function reduceEntries(state: EntriesState = EMPTY_STATE, action: UnknownAction): EntriesState {
  if (dataLoaded.match(action)) {
    return storeEntries(EMPTY_STATE, action.payload.entries);
  }
  if (entriesStored.match(action)) {
    return storeEntries(state, action.payload);
  }
  return entriesRemoved.match(action) ? removeEntries(state, action.payload) : state;
}

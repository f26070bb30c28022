import { createAction } from "@reduxjs/toolkit";

import type { RecordEntry, RecordReference } from "../core/records";
import type { StoredData } from "../storage/deviceStorage";

export const dataLoaded = createAction<StoredData>("data/loaded");

/** Adds or replaces entries. `source` is "sync" if they result from a server response. */
export const entriesStored = createAction(
  "data/entriesStored",
  (entries: readonly RecordEntry[], source: "local" | "sync" = "local") => ({ payload: entries, meta: { source } }),
);

/** Removes entries from this device only, without tombstones. */
export const entriesRemoved = createAction<readonly RecordReference[]>("data/entriesRemoved");

/** Clears the device-local state that refers to records. */
export const allDataDeleted = createAction("data/allDataDeleted");

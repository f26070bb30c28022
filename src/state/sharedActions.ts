import { createAction } from "@reduxjs/toolkit";

import type { RecordEntry, RecordReference } from "../core/records";
import type { StoredData } from "../storage/deviceStorage";

export const dataLoaded = createAction<StoredData>("data/loaded");

/** Adds or replaces entries. */
export const entriesStored = createAction<readonly RecordEntry[]>("data/entriesStored");

/** Removes entries from this device only, without tombstones. */
export const entriesRemoved = createAction<readonly RecordReference[]>("data/entriesRemoved");

/** Clears the device-local state that refers to records. */
export const allDataDeleted = createAction("data/allDataDeleted");

import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";

import type { RecordEntry } from "../core/records";
import { dataLoaded, entriesStored } from "./sharedActions";

type LoadFailure = "unreadable" | "newerFormat";

interface PersistenceState {
  /** "otherWindow" while another desktop window owns the data. Changes are saved only while it is "loaded". */
  loadStatus: "loading" | "loaded" | "otherWindow" | LoadFailure;
  /** True from a failed write until everything has been written. */
  hasSaveFailed: boolean;
  /** The local changes that are not durable yet, oldest first. */
  unsavedEntries: RecordEntry[];
}

const initialState: PersistenceState = { loadStatus: "loading", hasSaveFailed: false, unsavedEntries: [] };

export const persistenceSlice = createSlice({
  name: "persistence",
  initialState,
  reducers: {
    loadFailed(persistence, action: PayloadAction<LoadFailure>) {
      persistence.loadStatus = action.payload;
    },
    ownershipLost(persistence) {
      persistence.loadStatus = "otherWindow";
    },
    handoverRefused(persistence) {
      persistence.loadStatus = "loaded";
    },
    unsavedEntriesReplaced(persistence, action: PayloadAction<RecordEntry[]>) {
      persistence.unsavedEntries = action.payload;
    },
    saveFailed(persistence) {
      persistence.hasSaveFailed = true;
    },
    saveRecovered(persistence) {
      persistence.hasSaveFailed = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, () => ({ ...initialState, loadStatus: "loaded" }));
    builder.addCase(entriesStored, (persistence, { payload, meta }) => {
      if (meta.source === "local") {
        // Pushing to the draft would pass each entry of an import through Immer's proxy.
        persistence.unsavedEntries = current(persistence).unsavedEntries.concat(payload);
      }
    });
  },
});

export const { loadFailed, ownershipLost, handoverRefused, unsavedEntriesReplaced, saveFailed, saveRecovered } =
  persistenceSlice.actions;

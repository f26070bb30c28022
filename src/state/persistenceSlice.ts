import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { dataLoaded } from "./sharedActions";

export type LoadFailure = "unreadable" | "newerFormat";

interface PersistenceState {
  loadStatus: "loading" | "loaded" | LoadFailure;
  /** True from a failed write until everything has been written. */
  hasSaveFailed: boolean;
}

const initialState: PersistenceState = { loadStatus: "loading", hasSaveFailed: false };

export const persistenceSlice = createSlice({
  name: "persistence",
  initialState,
  reducers: {
    loadFailed(persistence, action: PayloadAction<LoadFailure>) {
      persistence.loadStatus = action.payload;
    },
    saveFailed(persistence) {
      persistence.hasSaveFailed = true;
    },
    saveRecovered(persistence) {
      persistence.hasSaveFailed = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, (persistence) => {
      persistence.loadStatus = "loaded";
    });
  },
});

export const { loadFailed, saveFailed, saveRecovered } = persistenceSlice.actions;

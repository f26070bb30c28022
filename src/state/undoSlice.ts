import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { UndoAction } from "../core/rules";
import { allDataDeleted, dataLoaded, entriesStored } from "./sharedActions";

const MAX_UNDO_ENTRY_COUNT = 50;

interface UndoEntry {
  id: string;
  action: UndoAction;
}

const initialState: UndoEntry[] = [];

/** The actions that can be undone, oldest first. Not stored across restarts. */
export const undoSlice = createSlice({
  name: "undo",
  initialState,
  reducers: {
    undoEntryAdded: (entries, action: PayloadAction<UndoEntry>) =>
      [...entries, action.payload].slice(-MAX_UNDO_ENTRY_COUNT),
    undoEntryRemoved: (entries, action: PayloadAction<string>) => entries.filter(({ id }) => id !== action.payload),
  },
  extraReducers: (builder) => {
    builder.addCase(entriesStored, (entries, { payload }) => {
      const deletedIds = new Set(payload.filter(({ record }) => record.deleted).map(({ record }) => record.id));
      return entries.filter(({ action }) => !deletedIds.has(action.recordId));
    });
    builder.addCase(dataLoaded, () => initialState);
    builder.addCase(allDataDeleted, () => initialState);
  },
});

export const { undoEntryAdded, undoEntryRemoved } = undoSlice.actions;

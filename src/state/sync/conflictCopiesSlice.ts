import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ConflictCopy } from "../../core/conflictCopies";
import type { RecordReference } from "../../core/records";
import { allDataDeleted, dataLoaded, entriesRemoved, entriesStored } from "../sharedActions";

const initialState: ConflictCopy[] = [];

function removeCopiesOfRecords(copies: ConflictCopy[], records: readonly RecordReference[]): ConflictCopy[] {
  const recordIds = new Set(records.map((record) => record.id));
  const remainingCopies = copies.filter((copy) => !recordIds.has(copy.record.id));
  return remainingCopies.length === copies.length ? copies : remainingCopies;
}

export const conflictCopiesSlice = createSlice({
  name: "conflictCopies",
  initialState,
  reducers: {
    conflictCopiesAdded: (copies, action: PayloadAction<ConflictCopy[]>) => [...copies, ...action.payload],
    conflictCopyDiscarded: (copies, action: PayloadAction<string>) => copies.filter(({ id }) => id !== action.payload),
    conflictCopiesSeen(copies) {
      for (const copy of copies) {
        copy.isSeen = true;
      }
    },
    recordsDeletedRemotely: (copies, action: PayloadAction<RecordReference[]>) =>
      removeCopiesOfRecords(copies, action.payload),
  },
  extraReducers: (builder) => {
    builder.addCase(entriesStored, (copies, { payload, meta }) => {
      const tombstones = payload.map((entry) => entry.record).filter((record) => record.deleted);
      return meta.source === "local" && tombstones.length > 0 ? removeCopiesOfRecords(copies, tombstones) : copies;
    });
    builder.addCase(entriesRemoved, (copies, action) => removeCopiesOfRecords(copies, action.payload));
    builder.addCase(dataLoaded, (_copies, action) => action.payload.conflictCopies);
    builder.addCase(allDataDeleted, () => initialState);
  },
});

export const { conflictCopiesAdded, conflictCopyDiscarded, conflictCopiesSeen, recordsDeletedRemotely } =
  conflictCopiesSlice.actions;

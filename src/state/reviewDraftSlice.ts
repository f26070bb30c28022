import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { RecordReference } from "../core/records";
import type { ReviewDraft } from "../core/review";
import { allDataDeleted, dataLoaded, entriesRemoved, entriesStored } from "./sharedActions";

function removeUnsavedHypotheses(draft: ReviewDraft | null, records: readonly Pick<RecordReference, "id">[]): void {
  for (const { id } of records) {
    delete draft?.unsavedHypotheses[id];
  }
}

/** Null while no review is in progress. */
export const reviewDraftSlice = createSlice({
  name: "reviewDraft",
  initialState: null as ReviewDraft | null,
  reducers: {
    reviewStarted: (_draft, action: PayloadAction<ReviewDraft>) => action.payload,
    reviewDraftChanged: (draft, action: PayloadAction<Partial<ReviewDraft>>) =>
      draft && { ...draft, ...action.payload },
    linkCandidateAdded: (draft, action: PayloadAction<string>) => {
      draft?.linkCandidateIds.push(action.payload);
    },
    droppedRecordAdded: (draft, action: PayloadAction<string>) => {
      draft?.droppedRecordIds.push(action.payload);
    },
    hypothesisRejected: (draft, { payload }: PayloadAction<{ issueId: string; text: string }>) => {
      if (draft) {
        draft.unsavedHypotheses[payload.issueId] = payload.text;
      }
    },
    hypothesisSaved: (draft, action: PayloadAction<string>) => removeUnsavedHypotheses(draft, [{ id: action.payload }]),
    reviewEnded: () => null,
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, (_draft, action) => action.payload.documents.reviewDraft ?? null);
    builder.addCase(allDataDeleted, () => null);
    // The text of a deleted issue must not stay on the device.
    builder.addCase(entriesStored, (draft, action) => {
      const tombstones = action.payload.map((entry) => entry.record).filter((record) => record.deleted);
      removeUnsavedHypotheses(draft, tombstones);
    });
    builder.addCase(entriesRemoved, (draft, action) => removeUnsavedHypotheses(draft, action.payload));
  },
});

export const {
  reviewStarted,
  reviewDraftChanged,
  linkCandidateAdded,
  droppedRecordAdded,
  hypothesisRejected,
  hypothesisSaved,
  reviewEnded,
} = reviewDraftSlice.actions;

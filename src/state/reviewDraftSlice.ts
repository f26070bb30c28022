import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ReviewDraft } from "../core/review";
import { allDataDeleted, dataLoaded } from "./sharedActions";

/** Null while no review is in progress. */
export const reviewDraftSlice = createSlice({
  name: "reviewDraft",
  initialState: null as ReviewDraft | null,
  reducers: {
    reviewStarted: (_draft, action: PayloadAction<ReviewDraft>) => action.payload,
    reviewDraftChanged: (draft, action: PayloadAction<Partial<ReviewDraft>>) =>
      draft && { ...draft, ...action.payload },
    reviewEnded: () => null,
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, (_draft, action) => action.payload.documents.reviewDraft ?? null);
    builder.addCase(allDataDeleted, () => null);
  },
});

export const { reviewStarted, reviewDraftChanged, reviewEnded } = reviewDraftSlice.actions;

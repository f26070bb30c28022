import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { AnsweredFocus } from "../core/answeredFocus";
import { allDataDeleted, dataLoaded } from "./sharedActions";

export const answeredFocusSlice = createSlice({
  name: "answeredFocus",
  initialState: null as AnsweredFocus | null,
  reducers: {
    answeredFocusChanged: (_answeredFocus, action: PayloadAction<AnsweredFocus | null>) => action.payload,
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, (_answeredFocus, action) => action.payload.documents.answeredFocus ?? null);
    builder.addCase(allDataDeleted, () => null);
  },
});

export const { answeredFocusChanged } = answeredFocusSlice.actions;

import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The local calendar date, `yyyy-MM-dd`. It is state so that selectors are pure and update at midnight. */
export const todaySlice = createSlice({
  name: "today",
  initialState: "",
  reducers: {
    todayChanged: (_today, action: PayloadAction<string>) => action.payload,
  },
});

export const { todayChanged } = todaySlice.actions;

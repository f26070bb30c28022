import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_SETTINGS, type Settings } from "../core/settings";
import { dataLoaded } from "./sharedActions";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => ({ ...settings, ...action.payload }),
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, (_settings, action) => action.payload.documents.settings ?? DEFAULT_SETTINGS);
  },
});

export const { settingsChanged } = settingsSlice.actions;

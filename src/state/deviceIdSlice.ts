import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { dataLoaded } from "./sharedActions";

/** Empty until the first load has read or generated the id. */
export const deviceIdSlice = createSlice({
  name: "deviceId",
  initialState: "",
  reducers: {
    deviceIdGenerated: (_deviceId, action: PayloadAction<string>) => action.payload,
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, (_deviceId, action) => action.payload.documents.deviceId ?? "");
  },
});

export const { deviceIdGenerated } = deviceIdSlice.actions;

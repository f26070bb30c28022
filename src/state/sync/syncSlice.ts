import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type Account, INITIAL_SYNC_STATE, type SyncState } from "../../core/syncState";
import { dataLoaded } from "../sharedActions";

/** Every change of session resets the cursor, so the next session starts with a full pull. */
export const syncSlice = createSlice({
  name: "sync",
  initialState: INITIAL_SYNC_STATE,
  reducers: {
    sessionStarted: (_sync, action: PayloadAction<Account>): SyncState => ({
      ...INITIAL_SYNC_STATE,
      account: action.payload,
      sessionStatus: "active",
    }),
    sessionExpired: ({ account }): SyncState => ({ ...INITIAL_SYNC_STATE, account, sessionStatus: "expired" }),
    sessionEnded: ({ account }) => ({ ...INITIAL_SYNC_STATE, account }),
    accountSwitchRequested: ({ account }, action: PayloadAction<Account>) => ({
      ...INITIAL_SYNC_STATE,
      account,
      pendingAccount: action.payload,
    }),
    accountCleared: () => INITIAL_SYNC_STATE,
    cursorAdvanced(sync, action: PayloadAction<string | null>) {
      sync.cursor = action.payload;
    },
    fullPullCompleted(sync, { payload }: PayloadAction<{ cursor: string | null; serverTime: string }>) {
      sync.cursor = payload.cursor;
      sync.lastFullPullAt = payload.serverTime;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, (_sync, action) => action.payload.documents.sync ?? INITIAL_SYNC_STATE);
  },
});

export const {
  sessionStarted,
  sessionExpired,
  sessionEnded,
  accountSwitchRequested,
  accountCleared,
  cursorAdvanced,
  fullPullCompleted,
} = syncSlice.actions;

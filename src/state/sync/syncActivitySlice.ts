import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ApiFailure } from "../../network/httpRequest";
import { fullPullCompleted } from "./syncSlice";

export type SyncFailure = ApiFailure | { kind: "storageError" };

/** The server's refusal of one version of a record. It does not apply to a later version. */
export interface Rejection {
  id: string;
  updatedAt: string;
  message: string;
}

interface SyncActivity {
  isConnected: boolean;
  isManualSyncRunning: boolean;
  /** Null unless the last run failed. */
  failure: SyncFailure | null;
  rejectionsById: Record<string, Rejection>;
}

const initialState: SyncActivity = { isConnected: true, isManualSyncRunning: false, failure: null, rejectionsById: {} };

function endRun(activity: SyncActivity, failure: SyncFailure | null): void {
  activity.isManualSyncRunning = false;
  activity.failure = failure;
}

/** Not stored across restarts. */
export const syncActivitySlice = createSlice({
  name: "syncActivity",
  initialState,
  reducers: {
    connectivityChanged(activity, action: PayloadAction<boolean>) {
      activity.isConnected = action.payload;
    },
    manualSyncStarted(activity) {
      activity.isManualSyncRunning = true;
    },
    syncSucceeded: (activity) => endRun(activity, null),
    syncCancelled: (activity) => endRun(activity, null),
    syncFailed: (activity, action: PayloadAction<SyncFailure>) => endRun(activity, action.payload),
    recordsRejected(activity, action: PayloadAction<Rejection[]>) {
      for (const rejection of action.payload) {
        activity.rejectionsById[rejection.id] = rejection;
      }
    },
  },
  extraReducers: (builder) => {
    // The cause of a rejection, such as the account's record limit, can end, so each full pull allows one more attempt.
    builder.addCase(fullPullCompleted, (activity) => {
      activity.rejectionsById = {};
    });
  },
});

export const { connectivityChanged, manualSyncStarted, syncSucceeded, syncCancelled, syncFailed, recordsRejected } =
  syncActivitySlice.actions;

import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from "@reduxjs/toolkit";

import type { DeviceStorage } from "../storage/deviceStorage";
import { answeredFocusSlice } from "./answeredFocusSlice";
import type { AppDependencies } from "./dependencies";
import { deviceIdSlice } from "./deviceIdSlice";
import { reduceEntries } from "./entriesReducer";
import { persistenceSlice } from "./persistenceSlice";
import { reviewDraftSlice } from "./reviewDraftSlice";
import { settingsSlice } from "./settingsSlice";
import { conflictCopiesSlice } from "./sync/conflictCopiesSlice";
import { syncActivitySlice } from "./sync/syncActivitySlice";
import type { SyncRuntime } from "./sync/syncRuntime";
import { syncSlice } from "./sync/syncSlice";
import { todaySlice } from "./todaySlice";
import { undoSlice } from "./undoSlice";
import { viewSlice } from "./viewSlice";

/** A slice that has the name of a storage document is saved whenever it changes. */
export const reduceRootState = combineSlices(
  { entries: reduceEntries, defaultServerUrl: (url: string | null = null) => url },
  answeredFocusSlice,
  conflictCopiesSlice,
  deviceIdSlice,
  persistenceSlice,
  reviewDraftSlice,
  settingsSlice,
  syncActivitySlice,
  syncSlice,
  todaySlice,
  undoSlice,
  viewSlice,
);

export interface ThunkServices extends AppDependencies {
  storage: DeviceStorage;
  syncRuntime: SyncRuntime;
  /** Calls `listener` after each action has been reduced. Returns a function that unsubscribes. */
  subscribeToActions: (listener: (action: UnknownAction) => void) => () => void;
}

export type RootState = ReturnType<typeof reduceRootState>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type StartAppListening = TypedStartListening<RootState, AppDispatch, ThunkServices>;

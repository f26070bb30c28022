import type { UnknownAction } from "@reduxjs/toolkit";

import type { AppThunk } from "../rootState";
import { entriesStored } from "../sharedActions";
import { getRetryDelayMs } from "./backoff";
import { selectPushableRecords } from "./queueSelectors";
import { cancelSyncRun } from "./runControl";
import { connectivityChanged, syncCancelled, syncFailed, type SyncFailure, syncSucceeded } from "./syncActivitySlice";
import { selectCanSync } from "./syncSelectors";
import { sessionEnded } from "./syncSlice";
import { syncChanges } from "./syncThunks";

export const EDIT_SYNC_DELAY_MS = 1000;
export const PERIODIC_SYNC_INTERVAL_MS = 15_000;

/** A trigger replaces the scheduled run only if it has a higher priority. An edit thus never shortens a backoff. */
const TRIGGER_PRIORITIES = { poll: 1, edit: 2, retry: 3, resume: 4, rateLimit: 5 } as const;

/** Runs sync after edits, periodically in the foreground, and when it becomes possible. Returns a function that stops. */
export function startSyncScheduler(): AppThunk<() => void> {
  return (dispatch, getState, services) => {
    let scheduledRun: { priority: number; timer: ReturnType<typeof setTimeout> } | null = null;
    let canSync = false;
    let isForeground = true;
    let failureCount = 0;

    function clearScheduledRun(): void {
      clearTimeout(scheduledRun?.timer);
      scheduledRun = null;
    }

    function startScheduledRun(): void {
      scheduledRun = null;
      const isNeeded = canSync && (isForeground || selectPushableRecords(getState()).length > 0);
      // An active run schedules the next one when it ends.
      if (isNeeded && !services.syncRuntime.activeRun) {
        void dispatch(syncChanges());
      }
    }

    function scheduleRun(trigger: keyof typeof TRIGGER_PRIORITIES, delayMs: number): void {
      const priority = TRIGGER_PRIORITIES[trigger];
      if (canSync && priority > (scheduledRun?.priority ?? 0)) {
        clearScheduledRun();
        scheduledRun = { priority, timer: setTimeout(startScheduledRun, delayMs) };
      }
    }

    function scheduleNextRun(failure: SyncFailure | null): void {
      clearScheduledRun();
      failureCount = failure ? failureCount + 1 : 0;
      if (failure) {
        const delayMs = getRetryDelayMs(failure, failureCount, services.getRandomNumber());
        scheduleRun(failure.kind === "rateLimited" ? "rateLimit" : "retry", delayMs);
      } else if (selectPushableRecords(getState()).length > 0) {
        scheduleRun("edit", EDIT_SYNC_DELAY_MS);
      } else {
        scheduleRun("poll", PERIODIC_SYNC_INTERVAL_MS);
      }
    }

    function refreshCanSync(): void {
      if (canSync !== selectCanSync(getState())) {
        canSync = !canSync;
        failureCount = 0;
        scheduleRun("resume", 0);
      }
    }

    function handleAction(action: UnknownAction): void {
      refreshCanSync();
      if (entriesStored.match(action) && action.meta.source === "local") {
        scheduleRun("edit", EDIT_SYNC_DELAY_MS);
      } else if (syncSucceeded.match(action)) {
        scheduleNextRun(null);
      } else if (syncFailed.match(action)) {
        scheduleNextRun(action.payload);
      } else if (syncCancelled.match(action)) {
        scheduleRun("resume", 0);
      } else if (sessionEnded.match(action)) {
        // A `Retry-After` does not apply to the next session, which can be on another server.
        clearScheduledRun();
      }
    }

    function handleForegroundChange(isNowForeground: boolean): void {
      isForeground = isNowForeground;
      // On leaving the foreground this pushes the last edits before the system suspends the app.
      scheduleRun("resume", 0);
    }

    const unsubscribeFunctions = [
      services.subscribeToActions(handleAction),
      services.subscribeToConnectivity((isConnected) => dispatch(connectivityChanged(isConnected))),
      services.subscribeToForeground(handleForegroundChange),
    ];
    refreshCanSync();
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      clearScheduledRun();
      dispatch(cancelSyncRun());
      // Another desktop window can replace the token before this one starts again.
      services.syncRuntime.session = null;
    };
  };
}

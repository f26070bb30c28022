import { startDateRefresh } from "./dateRefresh";
import type { AppThunk } from "./rootState";
import { startSyncScheduler } from "./sync/scheduler";
import { eraseOrphanedToken } from "./sync/sessionToken";
import { startTombstoneCleanup } from "./sync/tombstoneCleanup";

/** Starts the timers and subscriptions that run while the loaded app is open. Returns a function that stops them. */
export function startBackgroundJobs(): AppThunk<() => void> {
  return (dispatch) => {
    void dispatch(eraseOrphanedToken());
    const stopFunctions = [
      dispatch(startDateRefresh()),
      dispatch(startTombstoneCleanup()),
      dispatch(startSyncScheduler()),
    ];
    return () => stopFunctions.forEach((stopJob) => stopJob());
  };
}

import { startDateRefresh } from "./dateRefresh";
import type { AppThunk } from "./rootState";

/** Starts the timers and subscriptions that run while the loaded app is open. Returns a function that stops them. */
export function startBackgroundJobs(): AppThunk<() => void> {
  return (dispatch) => dispatch(startDateRefresh());
}

import { millisecondsInMinute } from "date-fns/constants";
import { formatCalendarDate } from "../core/weeks";
import type { AppThunk } from "./rootState";
import { todayChanged } from "./todaySlice";

/**
 * Keeps `state.today` current, and returns a function that stops. It checks at every full minute: a single timer until
 * midnight would fire late after system sleep or a change of time zone.
 */
export function startDateRefresh(): AppThunk<() => void> {
  return (dispatch, getState, { getNow, subscribeToForeground }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refreshDate(): void {
      const now = getNow();
      const today = formatCalendarDate(now);
      if (today !== getState().today) {
        dispatch(todayChanged(today));
      }
      clearTimeout(timer);
      timer = setTimeout(refreshDate, millisecondsInMinute - (now.getTime() % millisecondsInMinute));
    }

    refreshDate();
    const unsubscribe = subscribeToForeground(refreshDate);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };
}

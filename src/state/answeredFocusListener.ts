import { listAnsweredFocusIssueIds } from "../core/answeredFocus";
import { answeredFocusChanged } from "./answeredFocusSlice";
import { selectCurrentFocusWeek } from "./focusSelectors";
import { selectIssuesById } from "./recordSelectors";
import type { StartAppListening } from "./rootState";
import { entriesStored } from "./sharedActions";

/** An answer, local or pulled, removes its issue from the FocusWeek. This records the issue for the week chart. */
export function addAnsweredFocusListener(startListening: StartAppListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      entriesStored.match(action) && state.entries.focusWeek !== previousState.entries.focusWeek,
    effect: (_action, listenerApi) => {
      const previousWeek = selectCurrentFocusWeek(listenerApi.getOriginalState());
      if (previousWeek) {
        const state = listenerApi.getState();
        const issueIds = listAnsweredFocusIssueIds(previousWeek, state.answeredFocus, selectIssuesById(state));
        const answeredFocus = issueIds.length > 0 ? { weekStart: previousWeek.weekStart, issueIds } : null;
        listenerApi.dispatch(answeredFocusChanged(answeredFocus));
      }
    },
  });
}

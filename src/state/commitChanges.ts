import { applyChange } from "../core/entries";
import type { Change, RuleContext, RuleFailure, RuleResult, RuleSuccess } from "../core/rules";
import { formatCalendarDate } from "../core/weeks";
import { selectRecordSet } from "./recordSelectors";
import type { AppThunk } from "./rootState";
import { entriesStored } from "./sharedActions";
import { undoEntryAdded } from "./undoSlice";

interface CommitSuccess extends RuleSuccess {
  /** The argument for `undoChange`, if the action can be undone. */
  undoId?: string;
}

export type CommitResult = CommitSuccess | RuleFailure;

export function getRuleContext(): AppThunk<RuleContext> {
  return (_dispatch, getState, { getNow, generateId }) => {
    const now = getNow();
    return {
      records: selectRecordSet(getState()),
      now: now.toISOString(),
      today: formatCalendarDate(now),
      weekStartDay: getState().settings.weekStartDay,
      generateId,
    };
  };
}

/** The one path for changes made on this device: sets the version fields and stores the records as pending. */
export function commitChanges(changes: readonly Change[]): AppThunk {
  return (dispatch, getState, { getNow }) => {
    if (changes.length === 0) {
      return;
    }
    const { entries, deviceId } = getState();
    const now = getNow().toISOString();
    const changedEntries = changes.map((change) =>
      applyChange(entries[change.record.type].get(change.record.id), change, now, deviceId),
    );
    dispatch(entriesStored(changedEntries));
  };
}

/** Turns a pure rule into a thunk creator that runs the rule on the current state and commits its changes. */
export function createRuleThunk<Arguments extends unknown[]>(
  planChanges: (context: RuleContext, ...ruleArguments: Arguments) => RuleResult,
): (...ruleArguments: Arguments) => AppThunk<CommitResult> {
  return (...ruleArguments) =>
    (dispatch, _getState, { generateId }) => {
      const result = planChanges(dispatch(getRuleContext()), ...ruleArguments);
      if (!result.ok) {
        return result;
      }
      dispatch(commitChanges(result.changes));
      if (!result.undoAction) {
        return result;
      }
      const undoId = generateId();
      dispatch(undoEntryAdded({ id: undoId, action: result.undoAction }));
      return { ...result, undoId };
    };
}

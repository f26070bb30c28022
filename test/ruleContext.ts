import { applyChange } from "../src/core/entries";
import type { Issue, IssuesById, LiveRecord, RecordSet, SyncRecord } from "../src/core/records";
import type { RuleContext, RuleResult } from "../src/core/rules";
import { formatCalendarDate } from "../src/core/weeks";
import { generateTestId, TEST_DEVICE_ID, TEST_NOW } from "./builders";

export function buildIssuesById(issues: readonly Issue[]): IssuesById {
  return new Map(issues.map((issue) => [issue.id, issue]));
}

function buildRecordSet(records: readonly LiveRecord[]): RecordSet {
  const tasks = records.filter((record) => record.type === "task");
  return {
    issuesById: buildIssuesById(records.filter((record) => record.type === "issue")),
    tasks,
    tasksById: new Map(tasks.map((task) => [task.id, task])),
    focusWeeks: records.filter((record) => record.type === "focusWeek"),
    weeklyReviews: records.filter((record) => record.type === "weeklyReview"),
    dropLogEntries: records.filter((record) => record.type === "dropLogEntry"),
  };
}

export function buildRuleContext(records: readonly LiveRecord[], overrides: Partial<RuleContext> = {}): RuleContext {
  return {
    records: buildRecordSet(records),
    now: TEST_NOW,
    today: formatCalendarDate(overrides.now ?? TEST_NOW),
    weekStartDay: 1,
    generateId: generateTestId,
    ...overrides,
  };
}

/** Returns the context after the changes of `result`. Throws if the rule failed. */
export function applyResult(context: RuleContext, result: RuleResult): RuleContext {
  if (!result.ok) {
    throw new Error(`The rule failed with error ${result.error}`);
  }
  const { issuesById, tasks, focusWeeks, weeklyReviews, dropLogEntries } = context.records;
  const records = [...issuesById.values(), ...tasks, ...focusWeeks, ...weeklyReviews, ...dropLogEntries];
  const recordsById = new Map<string, SyncRecord>(records.map((record) => [record.id, record]));
  for (const change of result.changes) {
    const record = recordsById.get(change.record.id);
    const previousEntry = record && { record, isPending: false, textEditTimes: {} };
    recordsById.set(change.record.id, applyChange(previousEntry, change, context.now, TEST_DEVICE_ID).record);
  }
  return { ...context, records: buildRecordSet([...recordsById.values()].filter((record) => !record.deleted)) };
}

/** Runs `planChanges` and returns the context after its changes. Throws if the rule failed. */
export function applyRule<Arguments extends unknown[]>(
  context: RuleContext,
  planChanges: (context: RuleContext, ...ruleArguments: Arguments) => RuleResult,
  ...ruleArguments: Arguments
): RuleContext {
  return applyResult(context, planChanges(context, ...ruleArguments));
}

import type { RecordContent, RecordReference, RecordSet } from "./records";
import type { WeekStartDay } from "./weeks";

/** Everything that a rule may read. A rule is a pure function of this context and its arguments. */
export interface RuleContext {
  records: RecordSet;
  /** ISO 8601 time in UTC. */
  now: string;
  /** Local calendar date, `yyyy-MM-dd`. */
  today: string;
  weekStartDay: WeekStartDay;
  generateId: () => string;
}

/**
 * An `edit` is what the user asked for. A `sideEffect` follows from it on another record, and is versioned so that a
 * concurrent edit of that record on another device wins.
 */
export type Change =
  { kind: "edit" | "sideEffect"; record: RecordContent } | { kind: "delete"; record: RecordReference };

/** The field values that are needed to reverse an action on the record `recordId`. */
export type UndoAction = { recordId: string } & (
  | { kind: "completeTask"; today: boolean }
  | { kind: "linkTask"; issueId: string | null; newIssueId: string }
  | { kind: "dropTask" }
  | { kind: "dropIssue"; focusWeekIds: string[] }
  | { kind: "answerIssue"; conclusion: string | null; newConclusion: string; focusWeekIds: string[] }
);

export type ParentError = "parentIsDescendant" | "depthLimit";
export type RuleError = "notFound" | "invalidInput" | "invalidStatus" | "focusLimit" | "noAdjacentPeer" | ParentError;

export interface RuleSuccess {
  ok: true;
  changes: Change[];
  undoAction?: UndoAction;
  /** The id of the record that the rule created. */
  createdId?: string;
  /** The issue for which the change prompt opens. */
  changePromptIssueId?: string;
}

export interface RuleFailure {
  ok: false;
  error: RuleError;
}

export type RuleResult = RuleSuccess | RuleFailure;

export function createFailure(error: RuleError): RuleFailure {
  return { ok: false, error };
}

export function createEdit(record: RecordContent): Change {
  return { kind: "edit", record };
}

export function createSideEffect(record: RecordContent): Change {
  return { kind: "sideEffect", record };
}

export function createDeletion({ type, id }: RecordReference): Change {
  return { kind: "delete", record: { type, id } };
}

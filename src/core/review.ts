import * as z from "zod/mini";

import { findNextFocusWeek, getFocusIssueIds, planWeekFocus } from "./focus";
import { findLinkedIssue } from "./links";
import type { RecordSet, WeeklyReview } from "./records";
import { timestampSchema } from "./recordSchemas";
import { createDeletion, createEdit, type RuleContext, type RuleResult } from "./rules";
import { getNextWeekStart, getWeekStart } from "./weeks";

export const REVIEW_STEPS = ["unlinkedTasks", "openIssues", "focus", "dropLog"] as const;

export const reviewDraftSchema = z.object({
  startedAt: timestampSchema,
  step: z.enum(REVIEW_STEPS),
  keptTaskIds: z.array(z.string()),
  linkedTaskIds: z.array(z.string()),
  droppedRecordIds: z.array(z.string()),
  selectedIssueIds: z.array(z.string()),
});

/** The device-local progress of an unfinished weekly review. */
export type ReviewDraft = z.infer<typeof reviewDraftSchema>;

/** A second review in one week starts with the selection of the first. */
export function createReviewDraft({ records, now, today }: RuleContext): ReviewDraft {
  return {
    startedAt: now,
    step: "unlinkedTasks",
    keptTaskIds: [],
    linkedTaskIds: [],
    droppedRecordIds: [],
    selectedIssueIds: getFocusIssueIds(findNextFocusWeek(records.focusWeeks, today), records.issuesById),
  };
}

/** A link that was undone or a drop that was restored does not count. */
function countReviewActions(
  { issuesById, tasks }: RecordSet,
  draft: ReviewDraft,
): Pick<WeeklyReview, "linkedCount" | "droppedCount"> {
  const linkedIds = new Set(draft.linkedTaskIds);
  const droppedIds = new Set(draft.droppedRecordIds);
  const droppedRecords = [...issuesById.values(), ...tasks].filter((record) => record.status === "dropped");
  return {
    linkedCount: tasks.filter((task) => linkedIds.has(task.id) && findLinkedIssue(task, issuesById)).length,
    droppedCount: droppedRecords.filter((record) => droppedIds.has(record.id)).length,
  };
}

/** Saves the review and replaces every FocusWeek that starts after today with the draft's selection. */
export function planReviewCompletion(context: RuleContext, draft: ReviewDraft): RuleResult {
  const { records, now, today, weekStartDay, generateId } = context;
  const nextWeekStart = getNextWeekStart(today, weekStartDay);
  const focusResult = planWeekFocus(context, nextWeekStart, draft.selectedIssueIds);
  if (!focusResult.ok) {
    return focusResult;
  }
  const replacedWeeks = records.focusWeeks.filter((week) => week.weekStart > today && week.weekStart !== nextWeekStart);
  const reviewChange = createEdit({
    type: "weeklyReview",
    id: generateId(),
    weekStart: getWeekStart(today, weekStartDay),
    completedAt: now,
    ...countReviewActions(records, draft),
  });
  return {
    ok: true,
    changes: [reviewChange, ...focusResult.changes, ...replacedWeeks.map(createDeletion)],
    createdId: reviewChange.record.id,
  };
}

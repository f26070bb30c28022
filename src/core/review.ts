import * as z from "zod/mini";

import { compareStrings } from "./collections";
import { findNextFocusWeek, getFocusIssueIds, planWeekFocus } from "./focus";
import { findLinkedIssue } from "./links";
import type { RecordSet, WeeklyReview } from "./records";
import { timestampSchema } from "./recordSchemas";
import { createDeletion, createEdit, type RuleContext, type RuleResult } from "./rules";
import { getNextWeekStart, getStartTimeOfDate, getWeekStart } from "./weeks";

export const REVIEW_STEPS = ["unlinkedTasks", "openIssues", "focus", "dropLog"] as const;

export type ReviewStep = (typeof REVIEW_STEPS)[number];

export const reviewDraftSchema = z.object({
  startedAt: timestampSchema,
  step: z.enum(REVIEW_STEPS),
  keptTaskIds: z.array(z.string()),
  /** The tasks for which the issue picker was opened. Those that have an issue at the end count as linked. */
  linkCandidateIds: z.array(z.string()),
  droppedRecordIds: z.array(z.string()),
  selectedIssueIds: z.array(z.string()),
  /** By issue id, typed hypotheses that exceed the length limit and therefore cannot be saved to the issue. */
  unsavedHypotheses: z.record(z.string(), z.string()),
});

/** The device-local progress of an unfinished weekly review. */
export type ReviewDraft = z.infer<typeof reviewDraftSchema>;

/** A second review in one week starts with the selection of the first. */
export function createReviewDraft({ records, now, today }: RuleContext): ReviewDraft {
  return {
    startedAt: now,
    step: "unlinkedTasks",
    keptTaskIds: [],
    linkCandidateIds: [],
    droppedRecordIds: [],
    selectedIssueIds: getFocusIssueIds(findNextFocusWeek(records.focusWeeks, today), records.issuesById),
    unsavedHypotheses: {},
  };
}

/** 1-based. */
export function getStepNumber(step: ReviewStep): number {
  return REVIEW_STEPS.indexOf(step) + 1;
}

/** Ignores a review that a wrong clock dated after this week, which would hide every real one until that date. */
export function findLastReview(reviews: readonly WeeklyReview[], nextWeekStart: string): WeeklyReview | undefined {
  const endTime = getStartTimeOfDate(nextWeekStart);
  return reviews
    .filter((review) => review.completedAt < endTime)
    .sort((left, right) => compareStrings(left.completedAt, right.completedAt))
    .at(-1);
}

/** Sorts `ids` in the order of `referenceIds`. An id that is not in `referenceIds` sorts last. */
export function sortByReferenceOrder(ids: readonly string[], referenceIds: readonly string[]): string[] {
  const indexesById = new Map(referenceIds.map((id, index) => [id, index]));
  const getIndex = (id: string): number => indexesById.get(id) ?? referenceIds.length;
  return [...ids].sort((left, right) => getIndex(left) - getIndex(right));
}

/** A link that was undone or a drop that was restored does not count. */
function countReviewActions(
  { issuesById, tasksById }: RecordSet,
  draft: ReviewDraft,
): Pick<WeeklyReview, "linkedCount" | "droppedCount"> {
  const candidateTasks = [...new Set(draft.linkCandidateIds)].map((id) => tasksById.get(id));
  const droppedRecords = [...new Set(draft.droppedRecordIds)].map((id) => issuesById.get(id) ?? tasksById.get(id));
  return {
    linkedCount: candidateTasks.filter((task) => task && findLinkedIssue(task, issuesById)).length,
    droppedCount: droppedRecords.filter((record) => record?.status === "dropped").length,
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

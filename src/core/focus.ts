import { compareStrings } from "./collections";
import type { FocusWeek, IssuesById } from "./records";
import { getFocusWeekId, MAX_FOCUS_ISSUE_COUNT } from "./recordSchemas";
import { type Change, createEdit, createFailure, createSideEffect, type RuleContext, type RuleResult } from "./rules";
import { addCalendarDays, DAYS_PER_WEEK, getWeekStart } from "./weeks";

/** Returns the weeks that have not ended by `today`, earliest first. */
function listUnexpiredFocusWeeks(focusWeeks: readonly FocusWeek[], today: string): FocusWeek[] {
  const lastExpiredWeekStart = addCalendarDays(today, -DAYS_PER_WEEK);
  return focusWeeks
    .filter((week) => week.weekStart > lastExpiredWeekStart)
    .sort((left, right) => compareStrings(left.weekStart, right.weekStart));
}

/** Independent of `weekStartDay`, so that devices with different settings agree and a new setting keeps the focus. */
export function findCurrentFocusWeek(focusWeeks: readonly FocusWeek[], today: string): FocusWeek | undefined {
  return listUnexpiredFocusWeeks(focusWeeks, today).findLast((week) => week.weekStart <= today);
}

export function findNextFocusWeek(focusWeeks: readonly FocusWeek[], today: string): FocusWeek | undefined {
  return listUnexpiredFocusWeeks(focusWeeks, today).find((week) => week.weekStart > today);
}

/** Only open issues can be in focus, but after a merge `issueIds` can name any issue. */
export function filterOpenIssueIds(issueIds: readonly string[], issuesById: IssuesById): string[] {
  return [...new Set(issueIds)].filter((issueId) => issuesById.get(issueId)?.status === "open");
}

export function getFocusIssueIds(week: FocusWeek | undefined, issuesById: IssuesById): string[] {
  return filterOpenIssueIds(week?.issueIds ?? [], issuesById);
}

export function getCurrentFocusIssueIds({ records, today }: RuleContext): string[] {
  return getFocusIssueIds(findCurrentFocusWeek(records.focusWeeks, today), records.issuesById);
}

/** Adds or removes `issueId`. Returns null if adding it would exceed the focus limit. */
export function toggleFocusIssueId(issueIds: readonly string[], issueId: string): string[] | null {
  if (issueIds.includes(issueId)) {
    return issueIds.filter((id) => id !== issueId);
  }
  return issueIds.length < MAX_FOCUS_ISSUE_COUNT ? [...issueIds, issueId] : null;
}

export function planWeekFocus({ records }: RuleContext, weekStart: string, issueIds: readonly string[]): RuleResult {
  const openIssueIds = filterOpenIssueIds(issueIds, records.issuesById);
  if (openIssueIds.length > MAX_FOCUS_ISSUE_COUNT) {
    return createFailure("focusLimit");
  }
  const id = getFocusWeekId(weekStart);
  return { ok: true, changes: [createEdit({ type: "focusWeek", id, weekStart, issueIds: openIssueIds })] };
}

export function planCurrentFocus(context: RuleContext, issueIds: readonly string[]): RuleResult {
  const { records, today, weekStartDay } = context;
  const weekStart = findCurrentFocusWeek(records.focusWeeks, today)?.weekStart ?? getWeekStart(today, weekStartDay);
  return planWeekFocus(context, weekStart, issueIds);
}

export function planFocusToggle(context: RuleContext, issueId: string): RuleResult {
  const issue = context.records.issuesById.get(issueId);
  if (issue?.status !== "open") {
    return createFailure(issue ? "invalidStatus" : "notFound");
  }
  const issueIds = toggleFocusIssueId(getCurrentFocusIssueIds(context), issueId);
  return issueIds ? planCurrentFocus(context, issueIds) : createFailure("focusLimit");
}

/** Removes the issues from current and future focus. Past weeks are unchanged. */
export function removeFromFocus({ records, today }: RuleContext, issueIds: ReadonlySet<string>): Change[] {
  return listUnexpiredFocusWeeks(records.focusWeeks, today)
    .filter((week) => week.issueIds.some((id) => issueIds.has(id)))
    .map((week) => createSideEffect({ ...week, issueIds: week.issueIds.filter((id) => !issueIds.has(id)) }));
}

/** Adds an issue that is being reopened to each week of `focusWeekIds` that is below the focus limit. */
export function restoreFocus({ records }: RuleContext, issueId: string, focusWeekIds: readonly string[]): Change[] {
  return records.focusWeeks
    .filter((week) => focusWeekIds.includes(week.id))
    .flatMap((week) => {
      const issueIds = toggleFocusIssueId(getFocusIssueIds(week, records.issuesById), issueId);
      return issueIds ? [createEdit({ ...week, issueIds })] : [];
    });
}

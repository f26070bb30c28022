import { findLinkedIssue } from "./links";
import type { IssuesById, Task } from "./records";
import { addCalendarDays, DAYS_PER_WEEK, getStartTimeOfDate } from "./weeks";

const BAR_LEVERAGES = [5, 4, 3, 2, 1, null] as const;

export interface CompletionCounts {
  taskCount: number;
  /** How many of `taskCount` belong to a focus issue. */
  focusTaskCount: number;
}

export interface LeverageCounts extends CompletionCounts {
  /** Null for unlinked tasks. */
  leverage: number | null;
}

interface WeekChartData extends CompletionCounts {
  /** Highest leverage first, unlinked tasks last. */
  bars: LeverageCounts[];
}

export function listTasksDoneInWeek(tasks: readonly Task[], weekStart: string): Task[] {
  const startTime = getStartTimeOfDate(weekStart);
  const endTime = getStartTimeOfDate(addCalendarDays(weekStart, DAYS_PER_WEEK));
  return tasks.filter(
    ({ status, doneAt }) => status === "done" && doneAt !== null && doneAt >= startTime && doneAt < endTime,
  );
}

export function buildWeekChart(
  doneTasks: readonly Task[],
  issuesById: IssuesById,
  focusIssueIds: readonly string[],
): WeekChartData {
  function countTasks(tasks: readonly Task[]): CompletionCounts {
    const focusTasks = tasks.filter(({ issueId }) => issueId !== null && focusIssueIds.includes(issueId));
    return { taskCount: tasks.length, focusTaskCount: focusTasks.length };
  }

  const bars = BAR_LEVERAGES.map((leverage) => ({
    leverage,
    ...countTasks(doneTasks.filter((task) => (findLinkedIssue(task, issuesById)?.leverage ?? null) === leverage)),
  }));
  return { ...countTasks(doneTasks), bars };
}

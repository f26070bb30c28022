import * as z from "zod/mini";

import type { FocusWeek, IssuesById } from "./records";
import { getStartTimeOfDate } from "./weeks";

export const answeredFocusSchema = z.object({ weekStart: z.iso.date(), issueIds: z.array(z.string()) });

/** The issues that left one week's focus by being answered. Device-local: never synced or exported. */
export type AnsweredFocus = z.infer<typeof answeredFocusSchema>;

/** Returns the issues that are or were in the focus of `week` and have been answered since it started. */
export function listAnsweredFocusIssueIds(
  week: FocusWeek | undefined,
  answeredFocus: AnsweredFocus | null,
  issuesById: IssuesById,
): string[] {
  if (!week) {
    return [];
  }
  const earlierIssueIds = answeredFocus?.weekStart === week.weekStart ? answeredFocus.issueIds : [];
  return [...new Set([...earlierIssueIds, ...week.issueIds])].filter((issueId) => {
    const issue = issuesById.get(issueId);
    return issue?.status === "answered" && (issue.answeredAt ?? "") >= getStartTimeOfDate(week.weekStart);
  });
}

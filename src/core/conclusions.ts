import { compareStrings } from "./collections";
import { compareByManualOrder } from "./ordering";
import type { Issue } from "./records";

/** False for a reopened issue, whose `conclusion` is the previous one. A drop does not withdraw an answer. */
export function isConclusionCurrent({ status, statusBeforeDrop }: Issue): boolean {
  return (status === "dropped" ? statusBeforeDrop : status) === "answered";
}

/** Returns the answered issues, most recently answered first. */
export function listAnsweredIssues(issues: readonly Issue[]): Issue[] {
  return issues
    .filter((issue) => issue.status === "answered")
    .sort(
      (left, right) =>
        compareStrings(right.answeredAt ?? "", left.answeredAt ?? "") || compareByManualOrder(left, right),
    );
}

import { flattenIssueNodes, type IssueTree } from "./issueTree";
import type { Issue } from "./records";
import { containsAllTerms, foldText, parseSearchTerms } from "./textMatching";

/** A row of the issue picker. */
export interface IssueOption {
  issue: Issue;
  depth: number;
  foldedQuestion: string;
}

/** Lists every open issue in the order of the Issues tab. */
export function listIssueOptions({ focusNodes, otherNodes }: IssueTree): IssueOption[] {
  return flattenIssueNodes([...focusNodes, ...otherNodes], new Set()).map(({ issue, depth }) => ({
    issue,
    depth,
    foldedQuestion: foldText(issue.question),
  }));
}

/** Matches have depth 0, because the filter can exclude their parents. */
export function filterIssueOptions(options: readonly IssueOption[], query: string): readonly IssueOption[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) {
    return options;
  }
  return options
    .filter((option) => containsAllTerms(option.foldedQuestion, terms))
    .map((option) => ({ ...option, depth: 0 }));
}

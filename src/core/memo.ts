import { isConclusionCurrent } from "./conclusions";
import { listTasksWithFindings } from "./findings";
import { escapeMarkdown, escapeMarkdownLine, formatListItem } from "./markdown";
import type { Issue, Task } from "./records";
import { listVisibleSubIssues, type IssuesByParentId } from "./subIssues";

/** 50 code points stay below the 255 bytes that file systems allow in a name. */
const MAX_FILE_NAME_LENGTH = 50;

interface MemoSource {
  issue: Issue;
  tasks: readonly Task[];
  issuesByParentId: IssuesByParentId;
}

/** Interface text in the current language. It is not escaped. */
export interface MemoLabels {
  /** The line below the title. */
  summary: string;
  hypothesis: string;
  findings: string;
  conclusion: string;
  previousConclusion: string;
  subIssues: string;
  status: Record<Issue["status"], string>;
}

function formatFindings(tasks: readonly Task[]): string {
  return listTasksWithFindings(tasks)
    .reverse()
    .map(({ title, note }) => formatListItem(escapeMarkdown(`${title}\n${note}`)))
    .join("\n");
}

function formatSubIssues(issuesByParentId: IssuesByParentId, parentId: string, labels: MemoLabels): string {
  return listVisibleSubIssues(issuesByParentId, parentId)
    .map(({ id, question, status, conclusion }) => {
      const title = `${escapeMarkdownLine(question)} (${labels.status[status]})`;
      const text = status === "answered" && conclusion ? `${title}  \n${escapeMarkdown(conclusion)}` : title;
      const nestedList = formatSubIssues(issuesByParentId, id, labels);
      return formatListItem(nestedList ? `${text}\n${nestedList}` : text);
    })
    .join("\n");
}

/** Returns the issue as Markdown, with its findings in the order of completion. Empty sections are omitted. */
export function formatMemo({ issue, tasks, issuesByParentId }: MemoSource, labels: MemoLabels): string {
  const conclusionHeading = isConclusionCurrent(issue) ? labels.conclusion : labels.previousConclusion;
  const sections = [
    { heading: labels.hypothesis, body: escapeMarkdown(issue.hypothesis) },
    { heading: labels.findings, body: formatFindings(tasks) },
    { heading: conclusionHeading, body: escapeMarkdown(issue.conclusion ?? "") },
    { heading: labels.subIssues, body: formatSubIssues(issuesByParentId, issue.id, labels) },
  ];
  const blocks = [
    `# ${escapeMarkdownLine(issue.question)}`,
    labels.summary,
    ...sections.flatMap(({ heading, body }) => (body ? [`## ${heading}`, body] : [])),
  ];
  return `${blocks.join("\n\n")}\n`;
}

/** Keeps only the words of `question`, so the name is valid on every file system. */
export function getMemoFileName(question: string): string {
  const prefix = [...question].slice(0, MAX_FILE_NAME_LENGTH).join("");
  const words = prefix.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${["toido", ...words].join("-").toLowerCase()}.md`;
}

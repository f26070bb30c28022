import { type ListItem, parseListItem } from "./listMarkers";
import { getNextSortOrder } from "./ordering";
import { createEdit, createFailure, type RuleContext, type RuleResult } from "./rules";
import { createTaskContent } from "./tasks";
import { findLengthError, TEXT_LIMITS } from "./text";

/** Blank lines do not count. */
export const MAX_PASTED_LINE_COUNT = 5000;

/** Captures a line without its ending. Word processors use VT, FF and U+2028 for line and page breaks. */
const LINE = /([^\n\v\f\r\u0085\u2028\u2029]*)(?:\r\n|[^]|$)/g;
/** White space, zero-width spaces and horizontal rules such as "---". */
const BLANK_LINE = /^[-*_=\s\u200b]*$/;
/** Tabs between spreadsheet cells, no-break spaces from web pages, and NUL padding. */
const SPACE_VARIANTS = /[\t\u00a0\u202f\0]+/g;

export interface PastedLine extends ListItem {
  /** 1-based, counting blank lines. */
  lineNumber: number;
  isTooLong: boolean;
}

/** Returns null, without reading further, at the first line past `MAX_PASTED_LINE_COUNT`. */
export function parsePastedList(text: string): PastedLine[] | null {
  const lines: PastedLine[] = [];
  let lineNumber = 0;
  for (const [, line = ""] of text.matchAll(LINE)) {
    lineNumber += 1;
    if (BLANK_LINE.test(line)) {
      continue;
    }
    if (lines.length === MAX_PASTED_LINE_COUNT) {
      return null;
    }
    const item = parseListItem(line.replace(SPACE_VARIANTS, " "));
    lines.push({ ...item, lineNumber, isTooLong: findLengthError(item.title, TEXT_LIMITS.title) === "tooLong" });
  }
  return lines.filter((line) => line.title !== "");
}

/** Creates an unlinked task for each line, or none if any line is invalid. */
export function planPastedTasks(context: RuleContext, text: string): RuleResult {
  const lines = parsePastedList(text);
  if (lines === null || lines.some((line) => line.isTooLong)) {
    return createFailure("invalidInput");
  }
  const firstSortOrder = getNextSortOrder(context.records.tasks);
  const changes = lines.map(({ title, isDone }, index) => {
    const task = createTaskContent(context, { title }, firstSortOrder + index);
    return createEdit(isDone ? { ...task, status: "done", doneAt: context.now } : task);
  });
  return { ok: true, changes };
}

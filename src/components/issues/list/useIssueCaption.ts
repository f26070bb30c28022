import { useAppSelector } from "../../../hooks/useAppStore";
import { useI18n } from "../../../hooks/useI18n";
import { selectNextFocusIssueIds } from "../../../state/focusSelectors";
import { selectParentIssue } from "../../../state/issueSelectors";
import { selectIssueTaskCount } from "../../../state/taskSelectors";
import type { ColorName } from "../../../theme/colors";
import type { IssueRowModel } from "./useIssueRow";

export interface CaptionPart {
  kind: "text" | "tag" | "line";
  text: string;
  color: ColorName;
}

interface CaptionOptions {
  /** A pinned row is not nested under its parent, so its caption names the parent. */
  isPinned: boolean;
  hiddenChildCount: number;
}

/** Returns what a row shows below its question, which is also the rest of its accessible name. */
export function useIssueCaption(
  { issue, isInFocus }: IssueRowModel,
  { isPinned, hiddenChildCount }: CaptionOptions,
): CaptionPart[] {
  const { t } = useI18n();
  const openTaskCount = useAppSelector((state) => selectIssueTaskCount(state, issue.id, "open"));
  const isNextFocus = useAppSelector((state) => selectNextFocusIssueIds(state).includes(issue.id));
  const parent = useAppSelector((state) => (isPinned ? selectParentIssue(state, issue.id) : undefined));
  const parts: CaptionPart[] = [];

  if (issue.status === "answered") {
    parts.push({ kind: "tag", text: t("issues.status.answered"), color: "success" });
    parts.push({ kind: "text", text: issue.conclusion ?? "", color: "mutedText" });
  } else if (openTaskCount > 0) {
    parts.push({ kind: "text", text: t("issues.list.openTaskCount", { count: openTaskCount }), color: "mutedText" });
  } else {
    parts.push({ kind: "text", text: t("issues.list.noOpenTask"), color: "info" });
  }
  if (hiddenChildCount > 0) {
    parts.push({
      kind: "tag",
      text: t("issues.list.subIssueCount", { count: hiddenChildCount }),
      color: "secondaryText",
    });
  }
  if (isInFocus && !isPinned) {
    parts.push({ kind: "tag", text: t("issues.focus"), color: "accentText" });
  }
  if (isNextFocus) {
    parts.push({ kind: "tag", text: t("issues.nextFocus"), color: "accentText" });
  }
  if (issue.isExample) {
    parts.push({ kind: "tag", text: t("issues.example"), color: "secondaryText" });
  }
  if (parent) {
    parts.push({ kind: "line", text: t("issues.list.underParent", { question: parent.question }), color: "mutedText" });
  }
  return parts;
}

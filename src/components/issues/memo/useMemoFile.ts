import { formatMemo, getMemoFileName, type MemoLabels } from "../../../core/memo";
import type { Issue } from "../../../core/records";
import { useAppStore } from "../../../hooks/useAppStore";
import { useDateFormats } from "../../../hooks/useDateFormats";
import { useI18n } from "../../../hooks/useI18n";
import type { TextFile } from "../../../platform/textFile";
import { selectIssuesByParentId } from "../../../state/issueListSelectors";
import { selectIssueTasks } from "../../../state/taskSelectors";

/** Returns a function that builds an issue's memo in the current language. */
export function useMemoFile(): (issue: Issue) => TextFile {
  const { t } = useI18n();
  const { formatDate } = useDateFormats();
  const store = useAppStore();

  function buildLabels({ status, answeredAt, leverage }: Issue): MemoLabels {
    const statusText =
      status === "answered" && answeredAt
        ? t("issues.detail.answeredOn", { date: formatDate(answeredAt) })
        : t(`issues.status.${status}`);
    return {
      summary: `${statusText} · ${t("issues.detail.leverage", { value: leverage })}`,
      hypothesis: t("common.fieldName.hypothesis"),
      findings: t("issues.findings"),
      conclusion: t("common.fieldName.conclusion"),
      previousConclusion: t("issues.previousConclusion"),
      subIssues: t("issues.subIssues"),
      status: {
        open: t("issues.status.open"),
        answered: t("issues.status.answered"),
        dropped: t("issues.status.dropped"),
      },
    };
  }

  return (issue) => {
    const state = store.getState();
    const source = { issue, tasks: selectIssueTasks(state, issue.id), issuesByParentId: selectIssuesByParentId(state) };
    return {
      fileName: getMemoFileName(issue.question),
      mimeType: "text/markdown",
      text: formatMemo(source, buildLabels(issue)),
    };
  };
}

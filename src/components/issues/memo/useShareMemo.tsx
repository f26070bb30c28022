import type { Issue } from "../../../core/records";
import { useI18n } from "../../../hooks/useI18n";
import { shareText } from "../../../platform/textSharing";
import { useToast } from "../../overlay/useToast";
import { useMemoFile } from "./useMemoFile";

/** Returns a function that opens the system's share sheet with an issue's memo. */
export function useShareMemo(): (issue: Issue) => void {
  const { t } = useI18n();
  const { showToast } = useToast();
  const buildMemoFile = useMemoFile();
  return (issue) => {
    shareText(buildMemoFile(issue), issue.question).catch(() => showToast({ message: t("memo.shareFailed") }));
  };
}

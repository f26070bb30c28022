import { useTranslation } from "react-i18next";

import type { Issue } from "../../../core/records";
import { shareText } from "../../../platform/textSharing";
import { useToast } from "../../overlay/useToast";
import { useMemoFile } from "./useMemoFile";

/** Returns a function that opens the system's share sheet with an issue's memo. */
export function useShareMemo(): (issue: Issue) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const buildMemoFile = useMemoFile();
  return (issue) => {
    shareText(buildMemoFile(issue), issue.question).catch(() => showToast({ message: t("memo.shareFailed") }));
  };
}

import type { ReactElement } from "react";

import type { Issue } from "../../core/records";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { reopenIssue, restoreIssue } from "../../state/issueThunks";
import { useCopyText } from "../overlay/useCopyText";
import { Banner } from "../ui/Banner";

interface ConclusionConflictBannerProps {
  /** Undefined if the issue was deleted. */
  issue: Issue | undefined;
  draft: string;
}

/** Offers a way to keep `draft` if a sync closed or deleted the issue while its conclusion was being written. */
export function ConclusionConflictBanner({ issue, draft }: ConclusionConflictBannerProps): ReactElement | null {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const copyText = useCopyText();

  switch (issue?.status) {
    case "open":
      return null;
    case "answered":
      return (
        <Banner
          tone="warning"
          message={t("issues.conclusionSheet.answeredElsewhere")}
          action={{ label: t("issues.actions.reopen"), onPress: () => dispatch(reopenIssue(issue.id)) }}
        />
      );
    case "dropped":
      return (
        <Banner
          tone="warning"
          message={t("issues.conclusionSheet.droppedElsewhere")}
          action={{ label: t("common.restore"), onPress: () => dispatch(restoreIssue(issue.id)) }}
        />
      );
    case undefined:
      return (
        <Banner
          tone="warning"
          message={t("issues.conclusionSheet.deletedElsewhere")}
          action={{ label: t("issues.conclusionSheet.copy"), onPress: () => void copyText(draft) }}
        />
      );
  }
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Issue } from "../../core/records";
import { useAppDispatch } from "../../hooks/useAppStore";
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
  const { t } = useTranslation();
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

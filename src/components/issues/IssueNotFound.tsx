import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";

import { useI18n } from "../../hooks/useI18n";
import { EmptyState } from "../ui/EmptyState";

export function IssueNotFound({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <EmptyState
      icon={SearchX}
      headingLevel={1}
      title={t("issues.detail.notFound.title")}
      message={t("common.possiblyDeleted")}
      action={{ label: t("issues.detail.notFound.action"), onPress: onClose }}
    />
  );
}

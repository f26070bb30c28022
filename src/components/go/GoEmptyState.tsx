import CloudDownload from "lucide-react-native/icons/cloud-download";
import Footprints from "lucide-react-native/icons/footprints";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { EmptyState } from "../ui/EmptyState";

export function GoEmptyState({ isFirstSyncInProgress }: { isFirstSyncInProgress: boolean }): ReactElement {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  if (isFirstSyncInProgress) {
    return <EmptyState icon={CloudDownload} title={t("go.firstSync.title")} message={t("go.firstSync.message")} />;
  }
  return (
    <EmptyState
      icon={Footprints}
      title={t("go.empty.title")}
      message={t("go.empty.message")}
      action={{ label: t("go.empty.action"), onPress: () => openTab("issues") }}
    />
  );
}

import CloudDownload from "lucide-react-native/icons/cloud-download";
import Footprints from "lucide-react-native/icons/footprints";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { EmptyState } from "../ui/EmptyState";

export function GoEmptyState({ isFirstSyncInProgress }: { isFirstSyncInProgress: boolean }): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { openTab } = useAppNavigation();
  if (isFirstSyncInProgress) {
    return <EmptyState icon={CloudDownload} title={t("go.firstSync.title")} message={t("go.firstSync.message")} />;
  }
  return (
    <View style={styles.column}>
      <EmptyState
        icon={Footprints}
        title={t("go.empty.title")}
        message={t("go.empty.message")}
        action={{ label: t("go.empty.action"), onPress: () => openTab("issues") }}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ fontScale }) => ({
  // This width wraps the English title into two lines of similar length.
  column: { flexGrow: 1, alignSelf: "center", width: "100%", maxWidth: 240 * fontScale },
}));

import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import HardDrive from "lucide-react-native/icons/hard-drive";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useAppDispatch } from "../../hooks/useAppStore";
import { createStylesHook } from "../../hooks/useStyles";
import { saveTextFile } from "../../platform/files";
import { readRawData } from "../../state/persistenceThunks";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ContentColumn } from "../ui/ContentColumn";
import { EmptyState } from "../ui/EmptyState";

const ICONS_BY_FAILURE = { unreadable: HardDrive, newerFormat: CircleArrowUp, renderError: TriangleAlert };

interface FailureScreenProps {
  failure: keyof typeof ICONS_BY_FAILURE;
  onRetry: () => void;
}

/** Replaces the app when it cannot run. Neither of its actions writes to storage. */
export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [hasCopyFailed, setHasCopyFailed] = useState(false);

  async function saveCopy(): Promise<void> {
    setHasCopyFailed(false);
    try {
      const text = await dispatch(readRawData());
      await saveTextFile({ fileName: "toido-raw-data.json", mimeType: "application/json", text });
    } catch {
      setHasCopyFailed(true);
    }
  }

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ContentColumn>
          <EmptyState
            icon={ICONS_BY_FAILURE[failure]}
            title={t(`launch.${failure}.title`)}
            message={t(`launch.${failure}.message`)}
          />
          <View style={styles.actions}>
            <Button label={t("common.retry")} onPress={onRetry} />
            <Button label={t("launch.saveCopy")} variant="secondary" onPress={() => void saveCopy()} />
            {hasCopyFailed && (
              <AppText role="alert" variant="caption" color="danger" align="center">
                {t("launch.saveCopyFailed")}
              </AppText>
            )}
          </View>
        </ContentColumn>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "center" },
  actions: { alignSelf: "center", paddingBottom: SPACING.xxxl, width: 280, maxWidth: "100%", gap: SPACING.sm },
}));

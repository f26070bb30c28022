import FileDown from "lucide-react-native/icons/file-down";
import FileUp from "lucide-react-native/icons/file-up";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { useLayout } from "../../hooks/useLayout";
import { SPACING } from "../../theme/metrics";
import { SubScreen } from "../shell/SubScreen";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { SectionHeading } from "../ui/SectionHeading";
import { ImportOutcomeBanner } from "./ImportOutcomeBanner";
import { useBackupExport } from "./useBackupExport";
import { useBackupImport } from "./useBackupImport";

function OperationDescription({ operation }: { operation: "export" | "import" }): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.description}>
      <AppText>{t(`backup.${operation}.description`)}</AppText>
      <AppText variant="caption" color="mutedText">
        {t(`backup.${operation}.caption`)}
      </AppText>
    </View>
  );
}

export function BackupScreen(): ReactElement {
  const { t } = useI18n();
  const exportBackup = useBackupExport();
  const [isExporting, setIsExporting] = useState(false);
  const { isBusy: isImporting, outcome, startImport } = useBackupImport();
  const buttonStyle = useLayout().isWide ? styles.wideButton : styles.narrowButton;

  function startExport(): void {
    setIsExporting(true);
    void exportBackup().finally(() => setIsExporting(false));
  }

  return (
    <SubScreen title={t("backup.title")} subtitle={t("backup.subtitle")}>
      <Card stripColor="accent" label={t("backup.export.label")} style={styles.card}>
        <View style={styles.operation}>
          <OperationDescription operation="export" />
          <Button
            label={t("backup.export.action")}
            icon={FileUp}
            isBusy={isExporting}
            onPress={startExport}
            style={buttonStyle}
          />
        </View>
      </Card>
      <SectionHeading label={t("backup.import.label")} />
      <View style={[styles.operation, styles.importOperation]}>
        <OperationDescription operation="import" />
        {/* It appears where the button was, which is in view at any text size. */}
        {outcome && <ImportOutcomeBanner outcome={outcome} />}
        <Button
          label={t("backup.import.action")}
          variant="secondary"
          icon={FileDown}
          isBusy={isImporting}
          onPress={startImport}
          style={buttonStyle}
        />
      </View>
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
  operation: { gap: SPACING.lg },
  importOperation: { marginTop: SPACING.sm },
  description: { gap: SPACING.xs },
  narrowButton: { paddingHorizontal: SPACING.md },
  wideButton: { alignSelf: "flex-start" },
});

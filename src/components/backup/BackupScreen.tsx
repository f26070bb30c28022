import FileDown from "lucide-react-native/icons/file-down";
import FileUp from "lucide-react-native/icons/file-up";
import { useTransition, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/metrics";
import { SubScreen } from "../shell/SubScreen";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ImportOutcomeBanner } from "./ImportOutcomeBanner";
import { useBackupExport } from "./useBackupExport";
import { useBackupImport } from "./useBackupImport";

function BackupCard({ operation, children }: { operation: "export" | "import"; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card stripColor={operation === "export" ? "accent" : "info"} label={t(`backup.${operation}.label`)}>
      <AppText>{t(`backup.${operation}.description`)}</AppText>
      <AppText variant="caption" color="mutedText" style={styles.caption}>
        {t(`backup.${operation}.caption`)}
      </AppText>
      {children}
    </Card>
  );
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const exportBackup = useBackupExport();
  const [isExporting, startExport] = useTransition();
  const { isBusy: isImporting, outcome, startImport } = useBackupImport();

  return (
    <SubScreen title={t("backup.title")} subtitle={t("backup.subtitle")}>
      <View style={styles.cards}>
        <BackupCard operation="export">
          <Button
            label={t("backup.export.action")}
            icon={FileUp}
            isBusy={isExporting}
            onPress={() => startExport(exportBackup)}
          />
        </BackupCard>
        <BackupCard operation="import">
          <Button
            label={t("backup.import.action")}
            variant="secondary"
            icon={FileDown}
            isBusy={isImporting}
            onPress={startImport}
          />
        </BackupCard>
        {outcome && <ImportOutcomeBanner outcome={outcome} />}
      </View>
    </SubScreen>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.lg }, caption: { marginBottom: SPACING.md } });

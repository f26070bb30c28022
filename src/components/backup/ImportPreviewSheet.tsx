import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ImportPlan } from "../../core/backupImport";
import { groupByKey } from "../../core/collections";
import type { RecordEntry } from "../../core/records";
import { RECORD_TYPES } from "../../core/recordSchemas";
import { useDateFormats } from "../../hooks/useDateFormats";
import { useI18n } from "../../hooks/useI18n";
import { SPACING } from "../../theme/metrics";
import { Sheet } from "../overlay/Sheet";
import { useCloseOverlay } from "../overlay/useOverlay";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { GroupedList } from "../ui/GroupedList";
import { GroupedRow } from "../ui/GroupedRow";

interface ImportPreviewSheetProps {
  exportedAt: string;
  plan: ImportPlan;
  onConfirm: () => void;
}

function RecordCounts({ label, entries }: { label: string; entries: readonly RecordEntry[] }): ReactElement | null {
  const { t } = useI18n();
  if (entries.length === 0) {
    return null;
  }
  const entriesByType = groupByKey(entries, (entry) => entry.record.type);
  return (
    <GroupedList label={label}>
      {RECORD_TYPES.map((type) => {
        const count = entriesByType.get(type)?.length;
        return count && <GroupedRow key={type} label={t(`backup.recordType.${type}`)} value={String(count)} />;
      })}
    </GroupedList>
  );
}

export function ImportPreviewSheet({ exportedAt, plan, onConfirm }: ImportPreviewSheetProps): ReactElement {
  const { t } = useI18n();
  const { formatDateTime } = useDateFormats();
  const closeOverlay = useCloseOverlay();

  function confirmImport(): void {
    closeOverlay();
    onConfirm();
  }

  return (
    <Sheet
      title={t("backup.preview.title")}
      primaryAction={{ label: t("backup.preview.action"), onPress: confirmImport }}
      cancelLabel={t("common.cancel")}
    >
      <View style={styles.content}>
        <AppText variant="subtitle" color="mutedText">
          {t("backup.preview.exportedAt", { date: formatDateTime(exportedAt) })}
        </AppText>
        <RecordCounts label={t("backup.preview.added")} entries={plan.addedEntries} />
        <RecordCounts label={t("backup.preview.updated")} entries={plan.updatedEntries} />
        {plan.conflictCopies.length > 0 && (
          <Banner tone="warning" message={t("backup.preview.replacedText", { count: plan.conflictCopies.length })} />
        )}
        {plan.unchangedCount > 0 && (
          <AppText variant="caption" color="mutedText">
            {t("backup.preview.unchanged", { count: plan.unchangedCount })}
          </AppText>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg, marginTop: -SPACING.sm } });

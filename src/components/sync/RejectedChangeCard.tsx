import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { SyncRecord } from "../../core/records";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useDateFormats } from "../../hooks/useDateFormats";
import { useI18n } from "../../hooks/useI18n";
import type { RejectedChange } from "../../state/sync/queueSelectors";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { RowChip } from "../ui/RowChip";

function useRecordSummary(record: SyncRecord): { title: string; openEditor?: () => void } {
  const { t } = useI18n();
  const { formatWeekRange } = useDateFormats();
  const { openIssueEditor, openTaskEditor } = useAppNavigation();

  if (record.deleted) {
    return { title: t("sync.rejected.deleted") };
  }
  switch (record.type) {
    case "issue":
      return { title: record.question, openEditor: () => openIssueEditor({ id: record.id }) };
    case "task":
      return { title: record.title, openEditor: () => openTaskEditor({ id: record.id }) };
    case "dropLogEntry":
      return { title: record.titleSnapshot };
    case "focusWeek":
    case "weeklyReview":
      return { title: formatWeekRange(record.weekStart) };
  }
}

export function RejectedChangeCard({ record, message }: RejectedChange): ReactElement {
  const { t } = useI18n();
  const { title, openEditor } = useRecordSummary(record);
  return (
    <Card stripColor="danger" label={t(`common.recordType.${record.type}`)} style={styles.card}>
      <AppText weight="medium">{title}</AppText>
      <AppText variant="caption" color="mutedText">
        {t("sync.rejected.reason", { message })}
      </AppText>
      {openEditor && (
        <RowChip rowTitle={title} label={t("common.edit")} icon={Pencil} color="text" onPress={openEditor} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.md } });

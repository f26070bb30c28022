import Check from "lucide-react-native/icons/check";
import { memo, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { listTasksWithFindings } from "../../core/findings";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectIssueTasks } from "../../state/taskSelectors";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { SectionHeading } from "../ui/SectionHeading";

/** The list is in a sheet's scroll view, which mounts every row. */
const MAX_FINDING_COUNT = 20;

/** The issue's most recent findings. */
export const FindingList = memo(function FindingList({ issueId }: { issueId: string }): ReactElement | null {
  const { t } = useI18n();
  const issueTasks = useAppSelector((state) => selectIssueTasks(state, issueId));
  const tasks = useMemo(() => listTasksWithFindings(issueTasks), [issueTasks]);
  if (tasks.length === 0) {
    return null;
  }

  return (
    <View style={styles.list}>
      <SectionHeading label={t("issues.findings")} count={tasks.length} />
      {tasks.slice(0, MAX_FINDING_COUNT).map((task) => (
        <View key={task.id} style={styles.row}>
          <Icon icon={Check} size={16} color="success" strokeWidth={2.25} alignWith="subtitle" />
          <View style={styles.text}>
            <AppText variant="subtitle" selectable>
              {task.note}
            </AppText>
            <AppText variant="caption" color="mutedText">
              {task.title}
            </AppText>
          </View>
        </View>
      ))}
      {tasks.length > MAX_FINDING_COUNT && (
        <AppText variant="caption" color="mutedText">
          {t("issues.conclusionSheet.olderFindingCount", { count: tasks.length - MAX_FINDING_COUNT })}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginTop: -SPACING.lg },
  row: { flexDirection: "row", gap: SPACING.sm },
  text: { flex: 1 },
});

import CircleCheck from "lucide-react-native/icons/circle-check";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { useLayout } from "../../hooks/useLayout";
import { SPACING } from "../../theme/metrics";
import { TASK_ROW_PADDING } from "../tasks/TaskRowFrame";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

/** The content of a Today section without tasks. */
export function EmptyTodayRow({ doneTodayCount }: { doneTodayCount: number }): ReactElement {
  const { t } = useI18n();
  const { isWide, isLargeText } = useLayout();
  const isFinished = doneTodayCount > 0;
  const hint = t(isWide ? "go.nothingToday.menuHint" : "go.nothingToday.swipeHint");

  return (
    <View style={styles.row}>
      {!isLargeText && (
        <Icon icon={isFinished ? CircleCheck : Sun} color={isFinished ? "success" : "mutedText"} alignWith="body" />
      )}
      <View style={styles.text}>
        <AppText color="secondaryText">{t(isFinished ? "go.todayFinished.title" : "go.nothingToday.title")}</AppText>
        <AppText variant="caption" color="mutedText">
          {isFinished ? t("go.todayFinished.message", { count: doneTodayCount }) : hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md, paddingVertical: TASK_ROW_PADDING },
  text: { flex: 1 },
});

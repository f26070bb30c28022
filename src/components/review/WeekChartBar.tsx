import Inbox from "lucide-react-native/icons/inbox";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { LeverageCounts } from "../../core/weekChart";
import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { LeverageBadge } from "../ui/LeverageBadge";

export const SERIES_COLORS = { focus: "accent", linked: "controlBorder", unlinked: "info" } as const;

/** The axis spans at least this many tasks, so that the week's first task does not fill its bar. */
const MIN_AXIS_TASK_COUNT = 4;

interface WeekChartBarProps {
  bar: LeverageCounts;
  /** The task count of the longest bar. */
  maxTaskCount: number;
  /** The text equivalent of the bar. */
  label: string;
}

export function WeekChartBar({ bar, maxTaskCount, label }: WeekChartBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { leverage, taskCount, focusTaskCount } = bar;

  function renderSegment(series: keyof typeof SERIES_COLORS, segmentTaskCount: number): ReactElement {
    const percentage = (100 * segmentTaskCount) / Math.max(maxTaskCount, MIN_AXIS_TASK_COUNT);
    return <View style={{ width: `${percentage}%`, backgroundColor: colors[SERIES_COLORS[series]] }} />;
  }

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <View aria-hidden style={styles.axisLabel}>
        {leverage === null ? <Icon icon={Inbox} size={16} color="info" /> : <LeverageBadge leverage={leverage} />}
      </View>
      <View style={styles.track}>
        {renderSegment("focus", focusTaskCount)}
        {renderSegment(leverage === null ? "unlinked" : "linked", taskCount - focusTaskCount)}
      </View>
      <AppText variant="label" color={taskCount > 0 ? "text" : "mutedText"} align="right" style={styles.count}>
        {taskCount}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fontScale }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, minHeight: 20 * fontScale },
  axisLabel: { alignItems: "center", minWidth: 28 * fontScale },
  track: {
    flex: 1,
    flexDirection: "row",
    height: 10,
    overflow: "hidden",
    borderRadius: 3,
    backgroundColor: colors.controlBackground,
  },
  count: { minWidth: 26 * fontScale },
}));

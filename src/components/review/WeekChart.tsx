import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_LEVERAGE } from "../../core/recordSchemas";
import type { CompletionCounts, LeverageCounts } from "../../core/weekChart";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { useTheme } from "../../hooks/useTheme";
import { selectWeekChart } from "../../state/reviewSelectors";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { SectionHeading } from "../ui/SectionHeading";
import { SERIES_COLORS, WeekChartBar } from "./WeekChartBar";

function LegendItem({ series, label }: { series: keyof typeof SERIES_COLORS; label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: colors[SERIES_COLORS[series]] }]} />
      <AppText variant="footnote" color="mutedText" style={styles.legendLabel}>
        {label}
      </AppText>
    </View>
  );
}

export function WeekChart(): ReactElement {
  const { t } = useI18n();
  const chart = useAppSelector(selectWeekChart);
  const maxTaskCount = Math.max(...chart.bars.map((bar) => bar.taskCount));
  const hasFocusTasks = chart.focusTaskCount > 0;

  function describeCounts({ taskCount: count, focusTaskCount: focusCount }: CompletionCounts): string {
    return focusCount > 0
      ? t("review.chart.totalWithFocus", { count, focusCount })
      : t("review.chart.total", { count });
  }

  function describeBar(bar: LeverageCounts): string {
    const label =
      bar.leverage === null
        ? t("review.chart.unlinked")
        : t("common.leverage.description", { value: bar.leverage, max: MAX_LEVERAGE });
    return t("common.labeledValue", { label, value: describeCounts(bar) });
  }

  return (
    <>
      <SectionHeading label={t("review.chart.title")} />
      {chart.taskCount === 0 ? (
        <AppText variant="subtitle" color="mutedText" style={styles.body}>
          {t("review.chart.empty")}
        </AppText>
      ) : (
        <View style={styles.body}>
          <AppText weight="medium">{describeCounts(chart)}</AppText>
          <AppText variant="caption" color="mutedText">
            {t("review.chart.caption")}
          </AppText>
          <View style={styles.bars}>
            {chart.bars.map((bar) => (
              <WeekChartBar
                key={bar.leverage ?? "unlinked"}
                bar={bar}
                maxTaskCount={maxTaskCount}
                label={describeBar(bar)}
              />
            ))}
          </View>
          <View aria-hidden style={styles.legend}>
            {hasFocusTasks && <LegendItem series="focus" label={t("review.chart.focus")} />}
            <LegendItem series="linked" label={t(hasFocusTasks ? "review.chart.otherIssues" : "review.chart.issues")} />
            <LegendItem series="unlinked" label={t("review.chart.unlinked")} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: SPACING.sm },
  bars: { gap: 6, marginVertical: SPACING.md },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg, rowGap: SPACING.xs },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
  legendLabel: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});

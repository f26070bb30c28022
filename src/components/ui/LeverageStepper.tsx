import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MAX_LEVERAGE, MIN_LEVERAGE } from "../../core/recordSchemas";
import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { RADII, SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { createArrowKeyProps } from "./arrowKeyProps";
import { Card } from "./Card";
import { FieldLabel } from "./FieldLabel";
import { IconButton } from "./IconButton";
import { LeverageBadge } from "./LeverageBadge";

/** One key per leverage value, from `MIN_LEVERAGE` up. */
export const LEVERAGE_MEANING_KEYS = ["detail", "task", "project", "plan", "everything"] as const;

interface LeverageStepperProps {
  value: number;
  onChange: (value: number) => void;
  /** Omits the label, the frame and the help text, for use in a row. */
  isCompact?: boolean;
  /** Appended to the accessible names, to tell the steppers of a list apart. */
  question?: string;
}

export function LeverageStepper({ value, onChange, isCompact = false, question }: LeverageStepperProps): ReactElement {
  const styles = useStyles();
  const { t } = useI18n();
  const { isLargeText } = useTheme();
  const meaning = t(`common.leverage.meaning.${LEVERAGE_MEANING_KEYS[value - MIN_LEVERAGE] ?? "detail"}`);
  const meaningText = (
    <AppText variant="caption" color="mutedText" align="center">
      {meaning}
    </AppText>
  );

  function getAccessibleName(label: string): string {
    return question ? t("common.labeledValue", { label, value: question }) : label;
  }

  function applyStep(step: 1 | -1): void {
    const nextValue = value + step;
    if (nextValue >= MIN_LEVERAGE && nextValue <= MAX_LEVERAGE) {
      onChange(nextValue);
    }
  }

  const controls = (
    <View style={styles.controls}>
      <IconButton
        icon={Minus}
        label={getAccessibleName(t("common.leverage.decrease"))}
        color="text"
        disabled={value <= MIN_LEVERAGE}
        onPress={() => applyStep(-1)}
        feedback="dim"
        style={styles.button}
      />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={getAccessibleName(t("common.leverage.label"))}
        aria-valuemin={MIN_LEVERAGE}
        aria-valuemax={MAX_LEVERAGE}
        aria-valuenow={value}
        aria-valuetext={t("common.labeledValue", { label: value, value: meaning })}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => applyStep(nativeEvent.actionName === "increment" ? 1 : -1)}
        {...createArrowKeyProps(applyStep)}
        style={styles.value}
      >
        <View aria-hidden>
          <LeverageBadge leverage={value} />
        </View>
        {!isLargeText && meaningText}
      </View>
      <IconButton
        icon={Plus}
        label={getAccessibleName(t("common.leverage.increase"))}
        color="text"
        disabled={value >= MAX_LEVERAGE}
        onPress={() => applyStep(1)}
        feedback="dim"
        style={styles.button}
      />
      {isLargeText && <View style={styles.stackedMeaning}>{meaningText}</View>}
    </View>
  );

  if (isCompact) {
    return controls;
  }
  return (
    <View>
      <FieldLabel label={t("common.leverage.label")} />
      <Card style={styles.card}>{controls}</Card>
      <AppText variant="caption" color="mutedText">
        {t("common.leverage.help")}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { marginBottom: SPACING.sm, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.sm },
  controls: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  button: { backgroundColor: colors.controlBackground },
  value: { flex: 1, alignItems: "center", gap: SPACING.xs, borderRadius: RADII.badge, outlineColor: colors.accentText },
  stackedMeaning: { width: "100%" },
}));

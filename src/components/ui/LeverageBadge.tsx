import type { ReactElement } from "react";
import { View } from "react-native";

import { MAX_LEVERAGE } from "../../core/recordSchemas";
import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { RADII } from "../../theme/metrics";
import { AppText } from "./AppText";

const MIN_HIGHLIGHTED_LEVERAGE = 4;

export function LeverageBadge({ leverage }: { leverage: number }): ReactElement {
  const styles = useStyles();
  const { t } = useI18n();
  const isHighlighted = leverage >= MIN_HIGHLIGHTED_LEVERAGE;
  return (
    <View
      accessible
      role="img"
      aria-label={t("common.leverage.description", { value: leverage, max: MAX_LEVERAGE })}
      style={[styles.badge, isHighlighted && styles.highlightedBadge]}
    >
      <AppText
        variant="label"
        color={isHighlighted ? "accentText" : "secondaryText"}
        style={styles.text}
      >{`×${leverage}`}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    paddingVertical: 2,
    paddingHorizontal: 6,
    borderRadius: RADII.badge,
    backgroundColor: colors.controlBackground,
  },
  highlightedBadge: { backgroundColor: colors.accentBackground },
  text: { letterSpacing: 0 },
}));

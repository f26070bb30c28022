import type { ReactElement } from "react";
import { View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { FocusStar } from "../ui/FocusStar";
import { LeverageBadge } from "../ui/LeverageBadge";

const ISSUES = [
  { textKey: "projectQuestion", leverage: 5, isInFocus: true },
  { textKey: "meetingsQuestion", leverage: 4, isInFocus: true },
  { textKey: "reportQuestion", leverage: 2, isInFocus: false },
  { textKey: "deskQuestion", leverage: 1, isInFocus: false },
] as const;

export function FocusIllustration(): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {ISSUES.map(({ textKey, leverage, isInFocus }) => (
        <Card key={textKey} isSelected={isInFocus} style={styles.card}>
          <FocusStar isFilled={isInFocus} alignWith="body" />
          <AppText weight="medium" color={isInFocus ? "text" : "secondaryText"} style={styles.question}>
            {t(`onboarding.sample.${textKey}`)}
          </AppText>
          <LeverageBadge leverage={leverage} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  list: { gap: SPACING.md },
  card: { flexDirection: isLargeText ? "column" : "row", alignItems: "flex-start", gap: isLargeText ? SPACING.xs : 10 },
  question: isLargeText ? { alignSelf: "stretch" } : { flex: 1 },
}));

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { FocusIllustration } from "./FocusIllustration";
import { QuestionIllustration } from "./QuestionIllustration";
import { RoutineIllustration } from "./RoutineIllustration";
import { useGuideLayout } from "./useGuideLayout";

export const GUIDE_CARD_NAMES = ["question", "focus", "routine"] as const;

const ILLUSTRATIONS = { question: QuestionIllustration, focus: FocusIllustration, routine: RoutineIllustration };

/** The height of the tallest illustration, so that the titles of all cards are level. */
const MIN_ILLUSTRATION_HEIGHT = 288;

export function GuideCard({ name }: { name: (typeof GUIDE_CARD_NAMES)[number] }): ReactElement {
  const { t } = useI18n();
  const { isPanel, isTextFirst } = useGuideLayout();
  const Illustration = ILLUSTRATIONS[name];
  const align = isPanel ? "left" : "center";

  return (
    <View style={isPanel ? styles.row : [styles.column, !isTextFirst && styles.reversedColumn]}>
      <View style={[styles.text, isPanel && styles.half]}>
        <AppText variant="title" headingLevel={1} align={align}>
          {t(`onboarding.cards.${name}.title`)}
        </AppText>
        <AppText color="secondaryText" align={align}>
          {t(`onboarding.cards.${name}.message`)}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={t(`onboarding.cards.${name}.illustration`)}
        style={isPanel && styles.half}
      >
        <View aria-hidden style={styles.illustration}>
          <Illustration />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 56, paddingHorizontal: SPACING.xxxl },
  column: { width: "100%", maxWidth: 440, alignSelf: "center", gap: SPACING.xl },
  reversedColumn: { flexDirection: "column-reverse", gap: SPACING.xxxl, paddingHorizontal: SPACING.sm },
  half: { flex: 1 },
  text: { gap: SPACING.sm },
  illustration: { minHeight: MIN_ILLUSTRATION_HEIGHT, justifyContent: "center", pointerEvents: "none" },
});

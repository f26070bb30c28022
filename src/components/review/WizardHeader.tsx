import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Bar from "react-native-progress/Bar";
import { useReducedMotion } from "react-native-reanimated";

import { getStepNumber, REVIEW_STEPS, type ReviewStep } from "../../core/review";
import { useI18n } from "../../hooks/useI18n";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { HeaderActions } from "../ui/HeaderActions";
import { IconButton } from "../ui/IconButton";

export function WizardHeader({ step, onClose }: { step: ReviewStep; onClose: () => void }): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const isMotionReduced = useReducedMotion();
  const stepNumber = getStepNumber(step);
  const stepCounter = t("review.stepCounter", { number: stepNumber, total: REVIEW_STEPS.length });

  return (
    <View style={[styles.header, isWide && styles.wideHeader]}>
      <View style={styles.row}>
        <AppText variant="label" color="mutedText" style={styles.counter}>
          {stepCounter}
        </AppText>
        <HeaderActions>
          <IconButton icon={X} label={t("common.close")} onPress={onClose} />
        </HeaderActions>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t("navigation.weeklyReview")}
        aria-valuemin={0}
        aria-valuemax={REVIEW_STEPS.length}
        aria-valuenow={stepNumber}
        aria-valuetext={stepCounter}
      >
        <Bar
          progress={stepNumber / REVIEW_STEPS.length}
          animated={!isMotionReduced}
          width={null}
          height={4}
          borderWidth={0}
          color={colors.accent}
          unfilledColor={colors.separator}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm },
  wideHeader: { paddingTop: SPACING.xl },
  row: { flexDirection: "row", alignItems: "center" },
  counter: { flex: 1 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { IllustratedTask } from "./IllustratedTask";

export function RoutineIllustration(): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.list}>
      <Card stripColor="accent" label={t("onboarding.sample.todayLabel")}>
        <View style={styles.tasks}>
          <IllustratedTask
            title={t("onboarding.sample.projectTask")}
            issue={{ question: t("onboarding.sample.projectQuestion"), leverage: 5 }}
            isDone
          />
          <IllustratedTask
            title={t("onboarding.sample.reportTask")}
            issue={{ question: t("onboarding.sample.reportQuestion"), leverage: 2 }}
          />
        </View>
      </Card>
      <Card stripColor="info" label={t("navigation.weeklyReview")}>
        <AppText color="secondaryText">{t("onboarding.sample.reviewSteps")}</AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  tasks: { gap: SPACING.lg, paddingVertical: SPACING.xs },
});

import type { ReactElement } from "react";
import { View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { IllustratedTask } from "./IllustratedTask";

export function QuestionIllustration(): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <View>
      <Card stripColor="accent" label={t("common.fieldName.question")}>
        <AppText weight="medium">{t("onboarding.sample.meetingsQuestion")}</AppText>
      </Card>
      <View style={styles.connector} />
      <Card stripColor="hypothesis" label={t("common.fieldName.hypothesis")}>
        <AppText color="secondaryText">{t("onboarding.sample.hypothesis")}</AppText>
      </Card>
      <View style={styles.connector} />
      <Card stripColor="success" label={t("onboarding.sample.taskLabel")}>
        <IllustratedTask title={t("onboarding.sample.meetingsTask")} isDone />
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  connector: { width: 1, height: 18, marginLeft: 28, backgroundColor: colors.controlBorder },
}));

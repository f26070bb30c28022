import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { useTextFocus } from "./useTextFocus";

/** Takes the focus, so that after a step change screen readers and the Tab key continue from the top of the step. */
export function StepHeading({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  const titleRef = useTextFocus();
  return (
    <View style={styles.heading}>
      <AppText ref={titleRef} variant="title" headingLevel={1}>
        {title}
      </AppText>
      <AppText variant="subtitle" color="mutedText">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs, paddingVertical: SPACING.lg } });

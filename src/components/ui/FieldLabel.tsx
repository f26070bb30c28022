import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";

/** Hidden from screen readers, because the control below it has the same text as its accessible name. */
export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <View aria-hidden style={styles.label}>
      <AppText variant="label" color="mutedText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ label: { marginBottom: SPACING.sm } });

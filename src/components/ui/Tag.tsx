import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import type { ColorName } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";

/** A short status that fits in a row's caption line. */
export function Tag({ label, color = "secondaryText" }: { label: string; color?: ColorName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <AppText variant="footnote" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tag: {
    maxWidth: "100%",
    paddingVertical: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.controlBackground,
  },
}));

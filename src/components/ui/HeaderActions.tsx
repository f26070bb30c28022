import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { ICON_TARGET_INSET, SPACING } from "../../theme/metrics";

/** The trailing buttons of a header. The last icon, not its larger target, aligns with the screen margin. */
export function HeaderActions({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.actions}>{children}</View>;
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    marginLeft: "auto",
    // At large text sizes an icon fills its target, which then provides no spacing.
    columnGap: isLargeText ? SPACING.md : 0,
    marginRight: isLargeText ? -SPACING.xs : -ICON_TARGET_INSET,
  },
}));

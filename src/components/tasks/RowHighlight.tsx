import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { RADII, SPACING } from "../../theme/metrics";

/** Tints a row of several controls while the pointer is over it. The hover state does not render `children` again. */
export function RowHighlight({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <View
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={[styles.row, isHovered && styles.hoveredRow]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? "column" : "row",
    marginHorizontal: -SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingBottom: isLargeText ? SPACING.sm : 0,
    borderRadius: RADII.card,
  },
  hoveredRow: { backgroundColor: colors.surface },
}));

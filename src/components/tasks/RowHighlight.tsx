import { useState, type ReactElement, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { RADII, SPACING } from "../../theme/metrics";
import { useSelectionStyle } from "../keyboard/useSelectionStyle";

interface RowHighlightProps {
  /** Called by react-native-web only. */
  onContextMenu: (event: GestureResponderEvent) => void;
  children: ReactNode;
}

/** Tints a row of several controls while it is hovered or selected. Neither state renders `children` again. */
export function RowHighlight({ children, ...menuProps }: RowHighlightProps): ReactElement {
  const styles = useStyles();
  const selectionStyle = useSelectionStyle();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <View
      {...menuProps}
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={[styles.row, isHovered && styles.hoveredRow, selectionStyle]}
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
  hoveredRow: { backgroundColor: `${colors.surface}99` },
}));

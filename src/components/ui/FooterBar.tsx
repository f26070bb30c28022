import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "../../hooks/useLayout";
import { createStylesHook } from "../../hooks/useStyles";
import { SPACING } from "../../theme/metrics";
import { useToastClearance } from "../overlay/useToast";
import { ContentColumn } from "./ContentColumn";

interface FooterBarProps {
  /** A row wraps when its buttons do not fit. Give the main button `flexGrow: 1`. */
  direction?: "column" | "row";
  /** Omits the background and the top border, as wide layouts always do. */
  isPlain?: boolean;
  children: ReactNode;
}

/** Buttons pinned below a screen's scrolling content, above the home bar. */
export function FooterBar({ direction = "column", isPlain = false, children }: FooterBarProps): ReactElement {
  const styles = useStyles();
  const { isWide } = useLayout();
  const handleLayout = useToastClearance();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, isWide ? SPACING.xxl : SPACING.md);
  return (
    <View style={[styles.bar, !isPlain && !isWide && styles.filledBar, { paddingBottom }]} onLayout={handleLayout}>
      <ContentColumn style={[styles.buttons, direction === "row" && styles.row]}>{children}</ContentColumn>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { paddingTop: SPACING.md },
  filledBar: { borderTopWidth: 1, borderColor: colors.separator, backgroundColor: colors.navigationBackground },
  buttons: { gap: 10 },
  row: { flexDirection: "row", flexWrap: "wrap" },
}));

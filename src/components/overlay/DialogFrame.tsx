import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";

import { createStylesHook } from "../../hooks/useStyles";
import type { ThemeColors } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/metrics";
import { useKeyboardHeight } from "./softKeyboard";
import { useFadeStyle } from "./transition";

export const DIALOG_MARGIN = SPACING.xxxl;

/** The outline and shadow of a surface that is raised above the screen. */
export function createRaisedStyle(colors: ThemeColors): ViewStyle {
  return {
    overflow: "hidden",
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.separator,
    boxShadow: `0 12px 40px ${colors.shadow}`,
  };
}

export function DialogFrame({ isTall, children }: { isTall: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const fadeStyle = useFadeStyle();
  const keyboardHeight = useKeyboardHeight();
  return (
    <View style={[StyleSheet.absoluteFill, styles.container, { bottom: keyboardHeight }]}>
      <Animated.View style={[styles.dialog, isTall && styles.tall, fadeStyle]}>{children}</Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, iconScale }) => ({
  container: { alignItems: "center", justifyContent: "center", padding: DIALOG_MARGIN, pointerEvents: "box-none" },
  dialog: {
    ...createRaisedStyle(colors),
    width: 500 * iconScale,
    maxWidth: "100%",
    maxHeight: "100%",
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.surface,
  },
  tall: { height: 620 },
}));

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "../../hooks/useStyles";
import { useKeyboardHeight } from "../../platform/softKeyboard";
import { SPACING } from "../../theme/metrics";
import { createRaisedStyle } from "./raisedStyle";
import { useFadeStyle } from "./transition";

const DIALOG_MARGIN = SPACING.xxxl;

/** Keeps a dialog in the safe area and above the keyboard, which leaves a phone in landscape no height for margins. */
export function useDialogPadding(): Record<"paddingHorizontal" | "paddingTop" | "paddingBottom", number> {
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const verticalMargin = keyboardHeight > 0 ? SPACING.xs : DIALOG_MARGIN;
  return {
    paddingHorizontal: DIALOG_MARGIN,
    paddingTop: top + verticalMargin,
    paddingBottom: Math.max(bottom, keyboardHeight) + verticalMargin,
  };
}

export function DialogFrame({ isTall, children }: { isTall: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const fadeStyle = useFadeStyle();
  const dialogPadding = useDialogPadding();
  return (
    <View style={[StyleSheet.absoluteFill, styles.container, dialogPadding]}>
      <Animated.View style={[styles.dialog, isTall && styles.tall, fadeStyle]}>{children}</Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, iconScale }) => ({
  container: { alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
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

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FLOATING_BUTTON_CLEARANCE, SPACING } from "../../theme/metrics";
import { ContentColumn } from "./ContentColumn";
import { KeyboardScrollView } from "./KeyboardScrollView";

interface ScrollBodyProps {
  hasFloatingButton?: boolean;
  /** Applies to the column, for example to set a `gap`. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling content column of a screen that has no long list. */
export function ScrollBody({ hasFloatingButton = false, style, children }: ScrollBodyProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.xxl);
  return (
    <KeyboardScrollView contentContainerStyle={styles.content}>
      <ContentColumn style={[styles.content, { paddingBottom }, style]}>{children}</ContentColumn>
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from "../../theme/metrics";

/** Centers its children between the screen margins, at most `MAX_CONTENT_WIDTH` wide. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactElement {
  const { isWide } = useLayout();
  return <View {...viewProps} style={[styles.column, isWide ? styles.wide : styles.narrow, style]} />;
}

const styles = StyleSheet.create({
  column: { width: "100%", alignSelf: "center" },
  narrow: { maxWidth: MAX_CONTENT_WIDTH + 2 * SCREEN_MARGIN, paddingHorizontal: SCREEN_MARGIN },
  wide: { maxWidth: MAX_CONTENT_WIDTH + 2 * SPACING.xxxl, paddingHorizontal: SPACING.xxxl },
});

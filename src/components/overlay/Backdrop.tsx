import type { ReactElement } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { NO_FOCUS_RING } from "../ui/noFocusRing";

/**
 * Without `onAccessibilityTap` on iOS, or with a negative `tabIndex` on Android, a screen reader activates a view by
 * tapping its center, where the sheet's own controls are.
 */
export function Backdrop({ isDimmed, onPress }: { isDimmed: boolean; onPress: () => void }): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={t("overlay.dismiss")}
      tabIndex={Platform.OS === "web" ? -1 : undefined}
      onPress={onPress}
      onAccessibilityTap={onPress}
      style={[StyleSheet.absoluteFill, styles.backdrop, isDimmed && styles.dimmed]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { cursor: "auto", ...NO_FOCUS_RING },
  dimmed: { backgroundColor: colors.backdrop },
}));

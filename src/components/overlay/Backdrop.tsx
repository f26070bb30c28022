import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";

export function Backdrop({ isDimmed, onPress }: { isDimmed: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={t("overlay.dismiss")}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, styles.backdrop, isDimmed && styles.dimmed]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { cursor: "auto", outlineStyle: "solid", outlineWidth: 0 },
  dimmed: { backgroundColor: colors.backdrop },
}));

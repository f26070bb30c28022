import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { HeaderActions } from "./HeaderActions";

interface TitleHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TitleHeader({ title, subtitle, actions, style }: TitleHeaderProps): ReactElement {
  const { isWide } = useLayout();
  return (
    <View style={[styles.header, isWide && styles.wideHeader, style]}>
      <View style={styles.titleRow}>
        <AppText variant="title" headingLevel={1} style={styles.title}>
          {title}
        </AppText>
        <HeaderActions>{actions}</HeaderActions>
      </View>
      {!!subtitle && (
        <AppText variant="subtitle" color="mutedText">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  wideHeader: { paddingTop: SPACING.xxxl },
  // When both do not fit on one line, the actions move above the title, which stays next to its subtitle.
  titleRow: { flexDirection: "row", flexWrap: "wrap-reverse", alignItems: "center" },
  // The padding gives the title the height of an action, and separates full-height Japanese glyphs from the subtitle.
  title: { flexShrink: 1, paddingVertical: 3 },
});

import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { useTheme } from "../../hooks/useTheme";
import { RADII, SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { HeaderActions } from "./HeaderActions";
import { Icon } from "./Icon";
import { PressableSurface } from "./PressableSurface";

interface BackBarProps {
  /** The name of the previous screen. */
  label?: string;
  /** Omitted in the detail pane, which has only `actions`. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function BackBar({ label, onBack, actions }: BackBarProps): ReactElement {
  const { t } = useI18n();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.bar}>
      {onBack && (
        <PressableSurface
          aria-label={label ? t("common.backTo", { screen: label }) : t("common.back")}
          onPress={onBack}
          style={styles.backButton}
        >
          <Icon icon={ChevronLeft} size={24} />
          {/* The bar is pinned, so at large text sizes it omits the label to stay on one line. */}
          {!isLargeText && (
            <AppText color="secondaryText" numberOfLines={1} style={styles.label}>
              {label ?? t("common.back")}
            </AppText>
          )}
        </PressableSurface>
      )}
      <HeaderActions>{actions}</HeaderActions>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingTop: SPACING.sm },
  backButton: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 2,
    marginLeft: -SPACING.md,
    paddingLeft: 6,
    paddingRight: SPACING.md,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});

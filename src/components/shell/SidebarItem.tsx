import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { PressableSurface } from "../ui/PressableSurface";

const COLORS_BY_VARIANT = {
  plain: { icon: "mutedText", label: "secondaryText", hint: "mutedText" },
  selected: { icon: "accentText", label: "text", hint: "mutedText" },
  primary: { icon: "onAccent", label: "onAccent", hint: "onAccent" },
} as const;

interface SidebarItemProps {
  icon: LucideIcon;
  label: string;
  /** The keys that do the same. */
  hint?: string;
  variant: keyof typeof COLORS_BY_VARIANT;
  onPress: () => void;
}

export function SidebarItem({ icon, label, hint, variant, onPress }: SidebarItemProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const colors = COLORS_BY_VARIANT[variant];
  const isSelected = variant === "selected";
  const isPrimary = variant === "primary";

  return (
    <PressableSurface
      aria-label={label}
      // Browsers read `aria-current`; iOS and Android read `accessibilityState`.
      aria-current={isSelected ? "page" : undefined}
      accessibilityState={{ selected: isSelected }}
      feedback={variant === "plain" ? "highlight" : "dim"}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selected, isPrimary && styles.primary]}
    >
      {isSelected && <View style={styles.marker} />}
      {!isLargeText && <Icon icon={icon} size={20} color={colors.icon} />}
      <AppText variant="subtitle" weight={isPrimary ? "semibold" : "medium"} color={colors.label} style={styles.label}>
        {label}
      </AppText>
      {hint !== undefined && !isLargeText && (
        <AppText aria-hidden variant="footnote" color={colors.hint}>
          {hint}
        </AppText>
      )}
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: SPACING.sm,
    overflow: "hidden",
  },
  selected: { backgroundColor: scheme === "dark" ? colors.controlBackground : colors.surface },
  primary: { marginBottom: SPACING.md, backgroundColor: colors.accent, outlineOffset: 2 },
  marker: { position: "absolute", top: 0, bottom: 0, left: 0, width: 3, backgroundColor: colors.accent },
  label: { flex: 1 },
}));

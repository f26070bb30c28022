import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import type { ColorName } from "../../theme/colors";
import { MIN_TARGET_SIZE, RADII, SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PressableSurface, type PressableSurfaceProps } from "./PressableSurface";

interface ChipProps extends Omit<PressableSurfaceProps, "children" | "feedback"> {
  label: string;
  variant?: "filled" | "plain";
  color?: ColorName;
  icon?: LucideIcon;
  leading?: ReactNode;
  isSelected?: boolean;
}

/** Static without `onPress`, a button with it, and a toggle with `isSelected` as well. */
export function Chip({
  label,
  variant = "filled",
  isSelected,
  color = isSelected ? "accentText" : "secondaryText",
  icon,
  leading,
  style,
  ...surfaceProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const content = (
    <View style={[styles.chip, variant === "filled" && styles.filledChip, isSelected && styles.selectedChip]}>
      {leading}
      {icon && <Icon icon={icon} size={15} color={color} />}
      <AppText variant="caption" weight="medium" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );

  if (!surfaceProps.onPress) {
    return <View style={[styles.target, style]}>{content}</View>;
  }
  return (
    <PressableSurface
      role={isSelected === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isSelected}
      feedback="dim"
      {...surfaceProps}
      style={[styles.target, style]}
    >
      {content}
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    alignSelf: "flex-start",
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: 7,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sheet,
  },
  filledChip: { backgroundColor: colors.controlBackground },
  selectedChip: { backgroundColor: colors.accentBackground },
  label: { flexShrink: 1 },
}));

import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import type { ColorName } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PressableSurface, type PressableSurfaceProps } from "./PressableSurface";

const LABEL_COLORS = { primary: "onAccent", secondary: "text", plain: "secondaryText", danger: "danger" } as const;

interface ButtonProps extends Omit<PressableSurfaceProps, "children" | "feedback"> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  /** "compact" is for bars and rows. */
  size?: "regular" | "compact";
  /** Overrides the variant's label color. */
  color?: ColorName;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses while a network request runs. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = "primary",
  size = "regular",
  color = LABEL_COLORS[variant],
  icon,
  isBusy = false,
  disabled,
  style,
  ...surfaceProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const labelColor = disabled ? "mutedText" : color;
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isBusy}
      {...surfaceProps}
      disabled={disabled || isBusy}
      feedback={variant === "plain" ? "highlight" : "dim"}
      style={[styles.button, styles[size], styles[disabled && variant === "primary" ? "secondary" : variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && !isLargeText && <Icon icon={icon} size={20} color={labelColor} strokeWidth={2} />}
      <AppText
        weight={variant === "primary" ? "semibold" : "medium"}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    maxWidth: "100%",
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    // A disabled button is gray instead of translucent, so that its label stays readable.
    opacity: 1,
  },
  regular: { minHeight: 50, paddingHorizontal: isLargeText ? SPACING.md : SPACING.xl },
  compact: { paddingHorizontal: SPACING.md },
  primary: { backgroundColor: colors.accent, outlineOffset: 2 },
  secondary: { backgroundColor: colors.controlBackground },
  danger: { backgroundColor: colors.controlBackground },
  plain: { backgroundColor: "transparent" },
  label: { flexShrink: 1 },
}));

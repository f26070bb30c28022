import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import type { ColorName } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { PressableSurface, type PressableSurfaceProps } from "./PressableSurface";

interface CardProps extends Omit<PressableSurfaceProps, "children"> {
  /** The color of the strip and of `label`. */
  stripColor?: ColorName;
  label?: string;
  isSelected?: boolean;
  children: ReactNode;
}

/** With `onPress` the card is one control, which takes the other Pressable props and must not contain controls. */
export function Card({
  stripColor,
  label,
  isSelected = false,
  style,
  children,
  ...surfaceProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [styles.card, isSelected && styles.selectedCard, style];
  const labelColor = stripColor === "accent" ? "accentText" : stripColor;
  const content = (
    <>
      {stripColor && <View style={[styles.strip, { backgroundColor: colors[stripColor] }]} />}
      {!!label && (
        <AppText variant="label" color={labelColor ?? "mutedText"} style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
    </>
  );

  if (!surfaceProps.onPress) {
    return <View style={cardStyle}>{content}</View>;
  }
  return (
    <PressableSurface feedback={isSelected ? "dim" : "highlight"} {...surfaceProps} style={cardStyle}>
      {content}
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.xs,
    paddingVertical: 14,
    paddingHorizontal: SPACING.lg,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
  strip: { position: "absolute", top: 0, bottom: 0, left: 0, width: 3 },
  label: { marginBottom: 2 },
}));

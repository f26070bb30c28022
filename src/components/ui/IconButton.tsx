import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "../../theme/colors";
import { RADII, SPACING } from "../../theme/metrics";
import { Icon } from "./Icon";
import { PressableSurface, type PressableSurfaceProps } from "./PressableSurface";

interface IconButtonProps extends Omit<PressableSurfaceProps, "children"> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, label, color, size, style, ...surfaceProps }: IconButtonProps): ReactElement {
  return (
    <PressableSurface aria-label={label} {...surfaceProps} style={[styles.button, style]}>
      <Icon icon={icon} color={color} size={size} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", padding: SPACING.xs, borderRadius: RADII.control },
});

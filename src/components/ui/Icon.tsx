import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import type { ColorName } from "../../theme/colors";
import { ICON_SIZE } from "../../theme/metrics";

interface IconProps {
  icon: LucideIcon;
  /** The size at the default text size. */
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  strokeWidth?: number;
  maxScale?: number;
}

/** A decorative icon. The control that contains it provides the label. */
export function Icon({
  icon: Glyph,
  size = ICON_SIZE,
  color = "secondaryText",
  fill,
  strokeWidth = 1.75,
  maxScale = Infinity,
}: IconProps): ReactElement {
  const { colors, iconScale } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size * Math.min(iconScale, maxScale)}
        color={colors[color]}
        fill={fill ? colors[fill] : "none"}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}

import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import type { ColorName } from "../../theme/colors";
import { ICON_SIZE } from "../../theme/metrics";
import type { TextVariant } from "../../theme/typography";

export interface IconProps {
  icon: LucideIcon;
  /** The size at the default text size. */
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  strokeWidth?: number;
  maxScale?: number;
  /** Centers the icon on the first line of a text of this variant beside it. */
  alignWith?: TextVariant;
}

/** A decorative icon. The control that contains it provides the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = ICON_SIZE,
  color = "secondaryText",
  fill,
  strokeWidth = 1.75,
  maxScale = Infinity,
  alignWith,
}: IconProps): ReactElement {
  const { colors, iconScale, getLineHeight } = useTheme();
  return (
    <View aria-hidden style={alignWith && { height: getLineHeight(alignWith), justifyContent: "center" }}>
      <Glyph
        size={size * Math.min(iconScale, maxScale)}
        color={colors[color]}
        fill={fill ? colors[fill] : "none"}
        strokeWidth={strokeWidth}
      />
    </View>
  );
});

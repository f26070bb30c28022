import type { ViewStyle } from "react-native";

import type { ThemeColors } from "../../theme/colors";
import { RADII } from "../../theme/metrics";

/** The outline and shadow of a surface that is raised above the screen. */
export function createRaisedStyle(colors: ThemeColors): ViewStyle {
  return {
    overflow: "hidden",
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.separator,
    boxShadow: `0 12px 40px ${colors.shadow}`,
  };
}

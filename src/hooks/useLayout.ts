import { useWindowDimensions } from "react-native";

import { BREAKPOINTS } from "../theme/metrics";
import { useTheme } from "./useTheme";

interface WindowLayout {
  height: number;
  /** True when a sidebar replaces the tab bar and dialogs replace sheets. */
  isWide: boolean;
  hasDetailPane: boolean;
  fontScale: number;
  isLargeText: boolean;
  isExtraLargeText: boolean;
}

export function useLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const { fontScale, isLargeText, isExtraLargeText } = useTheme();
  return {
    height,
    isWide: width >= BREAKPOINTS.wide,
    hasDetailPane: width >= BREAKPOINTS.detailPane,
    fontScale,
    isLargeText,
    isExtraLargeText,
  };
}

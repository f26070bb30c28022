import type { TextStyle } from "react-native";

import { COLORS_BY_SCHEME, type ColorScheme, type ThemeColors } from "./colors";
import { createFontStyle } from "./fontStyle";
import { FONT_FACES, TYPE_SCALE, type TextVariant, type TextWeight } from "./typography";

const LARGE_TEXT_FONT_SCALE = 1.5;
const EXTRA_LARGE_TEXT_FONT_SCALE = 2.1;
const MAX_ICON_SCALE = 2;
const SIDEBAR_WIDTH = 220;
const MAX_SIDEBAR_SCALE = 1.6;

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  fontScale: number;
  /** Follows `fontScale` at half its rate, which leaves the width of a row to its text. */
  iconScale: number;
  sidebarWidth: number;
  /** True when the parts of a row must stack to fit. */
  isLargeText: boolean;
  /** True when a line holds about one word, and pinned bars would leave no room for the content. */
  isExtraLargeText: boolean;
  getTextStyle: (variant: TextVariant, weight?: TextWeight) => TextStyle;
  /** The rendered height of one line, for aligning an icon with the first line of a text. */
  getLineHeight: (variant: TextVariant) => number;
}

export function createTheme(scheme: ColorScheme, fontScale: number): Theme {
  const iconScale = Math.min((1 + fontScale) / 2, MAX_ICON_SCALE);
  return {
    scheme,
    colors: COLORS_BY_SCHEME[scheme],
    fontScale,
    iconScale,
    sidebarWidth: SIDEBAR_WIDTH * Math.min(iconScale, MAX_SIDEBAR_SCALE),
    isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
    isExtraLargeText: fontScale >= EXTRA_LARGE_TEXT_FONT_SCALE,
    getTextStyle: (variant, weight) => {
      const { faceName, ...metrics } = TYPE_SCALE[variant];
      return createFontStyle(FONT_FACES[weight ?? faceName], metrics, fontScale);
    },
    getLineHeight: (variant) => TYPE_SCALE[variant].lineHeight * fontScale,
  };
}

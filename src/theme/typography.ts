import type { TextStyle } from "react-native";

/**
 * expo-font registers one family per file, so `fontWeight` only selects the weight of the Japanese system font.
 * It must stay below 700: from there Android looks for a bold file of the family and falls back to Roboto.
 */
export const FONT_FACES = {
  regular: { fontFamily: "Outfit_400Regular", fontWeight: "400" },
  medium: { fontFamily: "Outfit_500Medium", fontWeight: "500" },
  semibold: { fontFamily: "Outfit_600SemiBold", fontWeight: "600" },
  monospace: { fontFamily: "DMMono_500Medium", fontWeight: "500" },
} as const;

export type FontFaceName = keyof typeof FONT_FACES;
export type FontFace = (typeof FONT_FACES)[FontFaceName];

export const TEXT_WEIGHTS = ["regular", "medium", "semibold"] as const satisfies FontFaceName[];
export type TextWeight = (typeof TEXT_WEIGHTS)[number];

export interface TextMetrics extends Pick<TextStyle, "letterSpacing" | "textTransform"> {
  fontSize: number;
  lineHeight: number;
}

export const TYPE_SCALE = {
  title: { faceName: "semibold", fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  heading: { faceName: "semibold", fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  subheading: { faceName: "semibold", fontSize: 20, lineHeight: 26 },
  body: { faceName: "regular", fontSize: 17, lineHeight: 23 },
  subtitle: { faceName: "regular", fontSize: 15, lineHeight: 21 },
  caption: { faceName: "regular", fontSize: 14, lineHeight: 19 },
  footnote: { faceName: "regular", fontSize: 12, lineHeight: 16 },
  label: { faceName: "monospace", fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: "uppercase" },
} as const satisfies Record<string, TextMetrics & { faceName: FontFaceName }>;

export type TextVariant = keyof typeof TYPE_SCALE;
export const TEXT_VARIANTS = Object.keys(TYPE_SCALE) as TextVariant[];

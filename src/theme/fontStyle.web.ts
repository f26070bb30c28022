import type { TextStyle } from "react-native";

import { TYPE_SCALE, type FontFace, type TextMetrics } from "./typography";

/** Listed by name so that kanji keep their Japanese forms when the page's language is English. */
const JAPANESE_FONT_STACK = '"Hiragino Sans", "Noto Sans JP", "Noto Sans CJK JP", "Yu Gothic UI", Meiryo, sans-serif';

const CSS_TEXT_PROPERTIES = {
  // expo-font declares every file as weight 400, so the browser would embolden the semibold file again.
  fontSynthesis: "none",
  // As on phones, a long word breaks instead of widening its row.
  overflowWrap: "anywhere",
  // Japanese lines break between phrases, and never before a small kana.
  wordBreak: "auto-phrase",
  lineBreak: "strict",
  // Avoids a single word on the last line.
  textWrapStyle: "pretty",
};

export function createFontStyle(face: FontFace, metrics: TextMetrics, fontScale: number): TextStyle {
  // As on phones, a heading grows by as many points as body text does, so that its words still fit on a line.
  const fontSize = metrics.fontSize + Math.min(metrics.fontSize, TYPE_SCALE.body.fontSize) * (fontScale - 1);
  return {
    ...CSS_TEXT_PROPERTIES,
    ...metrics,
    fontFamily: `${face.fontFamily}, ${JAPANESE_FONT_STACK}`,
    fontWeight: face.fontWeight,
    fontSize,
    lineHeight: (metrics.lineHeight * fontSize) / metrics.fontSize,
  };
}

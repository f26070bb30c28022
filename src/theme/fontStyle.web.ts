import type { TextStyle } from "react-native";

import type { FontFace, TextMetrics } from "./typography";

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
};

export function createFontStyle(face: FontFace, metrics: TextMetrics, fontScale: number): TextStyle {
  return {
    ...CSS_TEXT_PROPERTIES,
    ...metrics,
    fontFamily: `${face.fontFamily}, ${JAPANESE_FONT_STACK}`,
    fontWeight: face.fontWeight,
    fontSize: metrics.fontSize * fontScale,
    lineHeight: metrics.lineHeight * fontScale,
  };
}

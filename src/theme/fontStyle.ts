import type { TextStyle } from "react-native";

import type { FontFace, TextMetrics } from "./typography";

/** `_fontScale` is unused because iOS and Android apply the system's font scale themselves. */
export function createFontStyle(face: FontFace, metrics: TextMetrics, _fontScale: number): TextStyle {
  return { ...face, ...metrics };
}

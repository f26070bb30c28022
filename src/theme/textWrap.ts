import type { TextStyle } from "react-native";

/** iOS and Android have no style for line breaking. */
export const TEXT_WRAP_STYLES: Record<"balanced" | "filled", TextStyle> = { balanced: {}, filled: {} };

import type { ViewStyle } from "react-native";

/** For an element whose focus is shown by another element, or that is focused only as a starting point for Tab. */
export const NO_FOCUS_RING: ViewStyle = { outlineStyle: "solid", outlineWidth: 0 };

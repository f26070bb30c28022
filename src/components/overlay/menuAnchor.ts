import type { GestureResponderEvent, LayoutRectangle } from "react-native";

/** Returns the touch position, or null for a press without one, such as TalkBack's. */
export function getMenuAnchor({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): LayoutRectangle | null {
  return Number.isFinite(pageX) ? { x: pageX, y: pageY, width: 0, height: 0 } : null;
}

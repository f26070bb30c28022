import { AccessibilityInfo, type Text } from "react-native";

/** Moves the screen reader's focus to `text`. */
export function focusText(text: Text): void {
  AccessibilityInfo.sendAccessibilityEvent(text, "focus");
}

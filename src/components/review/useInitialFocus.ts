import { useEffect, useRef, type RefObject } from "react";
import { AccessibilityInfo, type Text } from "react-native";

/** Returns the ref of a text that takes the screen reader's focus when it mounts. */
export function useInitialFocus(): RefObject<Text | null> {
  const textRef = useRef<Text>(null);
  useEffect(() => {
    if (textRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(textRef.current, "focus");
    }
  }, []);
  return textRef;
}

import { useEffect, useRef, type RefObject } from "react";
import type { Text } from "react-native";

import { focusText } from "./focusText";

/** Returns the ref of a text that takes the focus when it mounts, or later when `isRequested` becomes true. */
export function useTextFocus(isRequested = true, onFocused?: () => void): RefObject<Text | null> {
  const textRef = useRef<Text>(null);
  useEffect(() => {
    if (isRequested && textRef.current) {
      focusText(textRef.current);
      onFocused?.();
    }
  }, [isRequested, onFocused]);
  return textRef;
}

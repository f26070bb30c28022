import type { TextInputProps } from "react-native";

import { isCompositionKey } from "./imeComposition";

export const AUTO_GROW_STYLE = { fieldSizing: "content" };

/** Handles Enter itself because react-native-web ignores `submitBehavior`. */
export function createSubmitProps(onSubmit?: () => void): TextInputProps {
  return {
    onKeyPress: (event) => {
      const keyEvent: Partial<KeyboardEvent> = event.nativeEvent;
      if (keyEvent.key === "Enter" && !isCompositionKey(keyEvent) && !event.isDefaultPrevented()) {
        event.preventDefault();
        onSubmit?.();
      }
    },
  };
}

import type { TextInputProps } from "react-native";

/** Safari reports the Enter that ends a composition with this key code and `isComposing` false. */
const IME_KEY_CODE = 229;

export const AUTO_GROW_STYLE = { fieldSizing: "content" };

/** Handles Enter itself because react-native-web ignores `submitBehavior`. */
export function createSubmitProps(onSubmit?: () => void): TextInputProps {
  return {
    onKeyPress: (event) => {
      const { key, isComposing, keyCode }: Partial<KeyboardEvent> = event.nativeEvent;
      if (key === "Enter" && !isComposing && keyCode !== IME_KEY_CODE && !event.isDefaultPrevented()) {
        event.preventDefault();
        onSubmit?.();
      }
    },
  };
}

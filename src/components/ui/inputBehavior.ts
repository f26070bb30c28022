import type { TextInputProps, TextStyle } from "react-native";

/** Empty because a multiline input grows with its text on iOS and Android. */
export const AUTO_GROW_STYLE: TextStyle = {};

/** Makes Enter call `onSubmit` and keep the focus. The system's IME consumes the Enter that ends a composition. */
export function createSubmitProps(onSubmit?: () => void): TextInputProps {
  return {
    submitBehavior: onSubmit ? "submit" : "blurAndSubmit",
    returnKeyType: "done",
    onSubmitEditing: () => onSubmit?.(),
  };
}

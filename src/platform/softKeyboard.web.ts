// A browser keeps the focused field above its soft keyboard, and hides that keyboard when focus moves.
export { Fragment as KeyboardProvider } from "react";
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from "react-native";

export function useKeyboardHeight(): number {
  return 0;
}

export function dismissKeyboard(): void {}

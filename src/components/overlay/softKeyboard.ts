import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

export { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

/** The distance from the bottom of the window to the top of the keyboard, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}

export function dismissKeyboard(): void {
  Keyboard.dismiss();
}

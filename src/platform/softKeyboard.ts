import { useLayoutEffect, useState } from "react";
import { Keyboard } from "react-native";
import { KeyboardEvents, useKeyboardState } from "react-native-keyboard-controller";

export { KeyboardAwareScrollView, KeyboardProvider, KeyboardStickyView } from "react-native-keyboard-controller";

const DIRECTION_EVENT_NAMES = ["keyboardWillHide", "keyboardWillShow", "keyboardDidShow"] as const;

/** The distance from the bottom of the window to the top of the keyboard, or 0 once it starts to hide. */
export function useKeyboardHeight(): number {
  const height = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [isHiding, setIsHiding] = useState(false);

  // `height` changes only after the keyboard has left, which would make a sheet that opens meanwhile jump.
  useLayoutEffect(() => {
    const subscriptions = DIRECTION_EVENT_NAMES.map((eventName) =>
      KeyboardEvents.addListener(eventName, () => setIsHiding(eventName === "keyboardWillHide")),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isHiding ? 0 : height;
}

export function dismissKeyboard(): void {
  Keyboard.dismiss();
}

import type { ReactElement } from "react";
import { Platform, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** The distance from the caret to the keyboard, which leaves the field's error line visible. */
const CARET_OFFSET = 56;

/** A scroll view that keeps the focused field above the keyboard and delivers taps while the keyboard is open. */
export function KeyboardScrollView(scrollViewProps: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === "ios" ? "interactive" : "none"}
      // By default, hiding the keyboard scrolls back to the field, even after the user has scrolled past it.
      disableScrollOnKeyboardHide
      {...scrollViewProps}
    />
  );
}

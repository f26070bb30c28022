import type { ReactElement } from "react";
import { Platform, type ScrollViewProps } from "react-native";

import { KeyboardAwareScrollView } from "../../platform/softKeyboard";

/** The distance from the caret to the keyboard, which leaves the field's error line visible. */
const CARET_OFFSET = 56;

interface KeyboardScrollViewProps extends ScrollViewProps {
  /** False if the parent already ends above the keyboard. */
  avoidsKeyboard?: boolean;
  /** The height of a view that stays between the scroll view and the keyboard. */
  footerHeight?: number;
}

/** A scroll view that keeps the focused field above the keyboard and delivers taps while the keyboard is open. */
export function KeyboardScrollView({
  avoidsKeyboard = true,
  footerHeight = 0,
  ...scrollViewProps
}: KeyboardScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      enabled={avoidsKeyboard}
      bottomOffset={footerHeight + CARET_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === "ios" ? "interactive" : "none"}
      // By default, hiding the keyboard scrolls back to the field, even after the user has scrolled past it.
      disableScrollOnKeyboardHide
      {...scrollViewProps}
    />
  );
}

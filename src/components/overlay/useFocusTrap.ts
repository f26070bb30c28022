import { useEffect, type RefObject } from "react";
import type { View } from "react-native";

import { cancelFocusReturn, getActiveControl, scheduleFocusReturn } from "../../platform/screenReaderFocus";
import type { FocusTrapOptions } from "./dialogTypes";
import { TRANSITION_DURATION_MS } from "./transition";

/**
 * Returns the screen reader's focus to the opener on close. A dialog that replaces another inherits its opener.
 * While the dialog is open, `aria-hidden` on the covered content confines the focus.
 */
export function useFocusTrap(_containerRef: RefObject<View | null>, { isClosing }: FocusTrapOptions): void {
  useEffect(() => {
    if (isClosing) {
      return;
    }
    cancelFocusReturn();
    const opener = getActiveControl();
    return () => scheduleFocusReturn(opener, TRANSITION_DURATION_MS);
  }, [isClosing]);
}

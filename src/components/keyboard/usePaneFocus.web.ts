import { useEffect, useRef } from "react";

import { findNearestList, findSelectedRow, focusRow, isFocusLost } from "./listFocus.web";

/**
 * Returns the props of the detail pane's container. A focus inside the pane stays there when `paneKey` changes, and
 * returns to the list's selected row when the pane closes.
 */
export function usePaneFocus(paneKey: string | null): object {
  const ref = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!isFocusLost()) {
      return;
    }
    if (ref.current) {
      ref.current.focus({ preventScroll: true });
    } else {
      focusRow(findSelectedRow(findNearestList()));
    }
  }, [paneKey]);
  return { ref, tabIndex: -1 };
}

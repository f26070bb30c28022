import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";

import { useIsOverlayOpen } from "../overlay/useOverlay";
import { findRow, focusRow, isFocusLost, ROW_SELECTOR } from "./listFocus.web";
import { findNeighborKey } from "./neighborKey";

interface SelectionRecoveryOptions {
  containerRef: RefObject<HTMLElement | null>;
  rowKeys: readonly string[];
  selectedKey: string | undefined;
  setSelectedKey: (rowKey: string | undefined) => void;
}

/** Tracks whether the last focus or click outside a dialog, while `isEnabled`, was in a row of the container. */
function useFocusOwnership(containerRef: RefObject<HTMLElement | null>, isEnabled: boolean): RefObject<boolean> {
  const ownsFocusRef = useRef(false);
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    function updateOwnership({ target }: Event): void {
      if (target instanceof Element && !target.closest("[role='dialog']")) {
        ownsFocusRef.current = containerRef.current?.contains(target.closest(ROW_SELECTOR)) ?? false;
      }
    }
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    document.addEventListener("focusin", updateOwnership, options);
    document.addEventListener("pointerdown", updateOwnership, options);
    return () => controller.abort();
  }, [containerRef, isEnabled]);
  return ownsFocusRef;
}

/** Selects the neighbor of a selected row that leaves, and refocuses the selection after a dialog or another screen. */
export function useSelectionRecovery({
  containerRef,
  rowKeys,
  selectedKey,
  setSelectedKey,
}: SelectionRecoveryOptions): void {
  const isScreenFocused = useIsFocused();
  const isOverlayOpen = useIsOverlayOpen();
  const isUncovered = isScreenFocused && !isOverlayOpen;
  const ownsFocusRef = useFocusOwnership(containerRef, isUncovered);
  const previousKeysRef = useRef(rowKeys);

  const recoverSelection = useEffectEvent((previousKeys: readonly string[]) => {
    if (selectedKey === undefined) {
      return;
    }
    const hasLeft = previousKeys !== rowKeys && !findRow(containerRef.current, selectedKey);
    const rowKey = hasLeft ? findNeighborKey(selectedKey, previousKeys, rowKeys) : selectedKey;
    setSelectedKey(rowKey);
    if (rowKey !== undefined && isUncovered && ownsFocusRef.current && isFocusLost()) {
      focusRow(findRow(containerRef.current, rowKey));
    }
  });

  useEffect(() => {
    recoverSelection(previousKeysRef.current);
    previousKeysRef.current = rowKeys;
  }, [rowKeys, isUncovered]);
}

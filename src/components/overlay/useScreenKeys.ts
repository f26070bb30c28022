import { useIsFocused } from "expo-router";

import type { DialogKeyOptions } from "./dialogTypes";
import { useDialogKeys } from "./useDialogKeys";
import { useIsOverlayOpen } from "./useOverlay";

/** Handles Escape, Android Back and Cmd/Ctrl+Enter while no sheet or other screen covers the calling screen. */
export function useScreenKeys(handlers: Omit<DialogKeyOptions, "isEnabled">): void {
  const isFocused = useIsFocused();
  const isOverlayOpen = useIsOverlayOpen();
  useDialogKeys({ ...handlers, isEnabled: isFocused && !isOverlayOpen });
}

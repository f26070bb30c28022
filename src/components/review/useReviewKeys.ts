import { useIsFocused } from "expo-router";

import type { DialogKeyOptions } from "../overlay/dialogTypes";
import { useDialogKeys } from "../overlay/useDialogKeys";
import { useIsOverlayOpen } from "../overlay/useOverlay";

/** Handles Escape, Android Back and Cmd/Ctrl+Enter while no sheet or other screen covers the review. */
export function useReviewKeys(handlers: Omit<DialogKeyOptions, "isEnabled">): void {
  const isFocused = useIsFocused();
  const isOverlayOpen = useIsOverlayOpen();
  useDialogKeys({ ...handlers, isEnabled: isFocused && !isOverlayOpen });
}

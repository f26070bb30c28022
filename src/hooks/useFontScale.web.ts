import { useSyncExternalStore } from "react";

const DEFAULT_ROOT_FONT_SIZE = 16;

function getFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

/** Browsers have no event for their font size setting. The window regains focus after the user has changed it. */
function subscribeToFocus(listener: () => void): () => void {
  window.addEventListener("focus", listener);
  return () => window.removeEventListener("focus", listener);
}

export function useFontScale(): number {
  return useSyncExternalStore(subscribeToFocus, getFontScale);
}

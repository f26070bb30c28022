import { useIsFocused } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import { useOverlayDispatch } from "./overlayContexts";
import type { ToastOptions } from "./overlayState";

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

interface ToastActions {
  /** Replaces the current toast. */
  showToast: (toast: ToastOptions) => void;
}

export function useToast(): ToastActions {
  const dispatch = useOverlayDispatch();
  return useMemo(
    () => ({
      showToast: (toast) => {
        const timeoutMs = toast.actions?.length ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
        dispatch({ type: "toastShown", toast: { ...toast, expiresAt: Date.now() + timeoutMs } });
      },
    }),
    [dispatch],
  );
}

/**
 * Returns the `onLayout` handler for a bar or button at the bottom of a screen. While the screen is focused, toasts
 * rise by the view's height plus `bottomMargin`. The heights of several views add up.
 */
export function useToastClearance(bottomMargin = 0): (event: LayoutChangeEvent) => void {
  const dispatch = useOverlayDispatch();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused || height === 0) {
      return;
    }
    const clearance = Math.round(height + bottomMargin);
    dispatch({ type: "toastClearanceChanged", delta: clearance });
    return () => dispatch({ type: "toastClearanceChanged", delta: -clearance });
  }, [dispatch, isFocused, height, bottomMargin]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}

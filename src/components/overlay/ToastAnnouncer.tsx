import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import type { ToastEntry } from "./overlayState";

export function ToastAnnouncer({ toast }: { toast: ToastEntry | null }): null {
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibilityWithOptions(toast.message, { queue: true });
    }
  }, [toast]);
  return null;
}

import { useEffect } from "react";
import { AccessibilityInfo, Platform, type ViewProps } from "react-native";

/** Returns the props of a view that announces `message`. iOS has no live regions and gets an announcement instead. */
export function useLiveRegion(message: string | undefined): Pick<ViewProps, "aria-live"> {
  useEffect(() => {
    if (message && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return { "aria-live": "polite" };
}

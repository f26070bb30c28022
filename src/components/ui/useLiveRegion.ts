import { useEffect } from "react";
import { AccessibilityInfo, Platform, type ViewProps } from "react-native";

/** Returns the props of a view that announces `message`. iOS has no live regions and gets an announcement instead. */
export function useLiveRegion(message: string | undefined): Pick<ViewProps, "aria-live" | "collapsable"> {
  useEffect(() => {
    if (message && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  // A live region alone does not exempt a view from flattening, which would leave Android with no view to announce.
  return { "aria-live": "polite", collapsable: false };
}

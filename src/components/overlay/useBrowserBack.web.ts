import { useEffect, useEffectEvent } from "react";

/**
 * Cancels the user's Back or Forward navigation and calls `onBack`. `isCanceled` is false if the browser refuses,
 * as it does for a second navigation with no interaction in between.
 */
export function useBrowserBack(isEnabled: boolean, onBack: (isCanceled: boolean) => void): void {
  const handleNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType === "traverse" && event.userInitiated) {
      event.preventDefault();
      onBack(event.defaultPrevented);
    }
  });

  useEffect(() => {
    if (!isEnabled || !("navigation" in window)) {
      return;
    }
    window.navigation.addEventListener("navigate", handleNavigate);
    return () => window.navigation.removeEventListener("navigate", handleNavigate);
  }, [isEnabled]);
}

import { useEffect, useEffectEvent } from "react";

/**
 * While `isEnabled`, no key press reaches a listener that was added after the caller mounted. The browser's own
 * actions, such as Tab and the activation of a button, still happen.
 */
export function useKeySuppression(isEnabled: boolean): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (isEnabled) {
      event.stopImmediatePropagation();
    }
  });

  useEffect(() => {
    window.addEventListener("keydown", handleKeyDown, { capture: true });
    return () => window.removeEventListener("keydown", handleKeyDown, { capture: true });
  }, []);
}

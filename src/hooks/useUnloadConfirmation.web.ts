import { useEffect } from "react";

/** While `isEnabled`, the browser asks before it closes or reloads the page. */
export function useUnloadConfirmation(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const handleBeforeUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener("beforeunload", handleBeforeUnload);
    return () => window.removeEventListener("beforeunload", handleBeforeUnload);
  }, [isEnabled]);
}

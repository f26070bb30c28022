import { useEffect, useEffectEvent } from "react";

import { findShortcutName } from "../keyboard/keyEvents.web";
import type { DialogKeyOptions } from "./dialogTypes";

/** Calls `onDismiss` on Escape, and `onSubmit` on Cmd+Enter or Ctrl+Enter. */
export function useDialogKeys({ isEnabled, onDismiss, onSubmit }: DialogKeyOptions): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const shortcutName = findShortcutName(event);
    if (shortcutName !== "submit" && shortcutName !== "dismiss") {
      return;
    }
    event.preventDefault();
    event.stopImmediatePropagation();
    if (!event.repeat) {
      (shortcutName === "submit" ? onSubmit : onDismiss)?.();
    }
  });

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    // TextInput stops `keydown` from bubbling.
    document.addEventListener("keydown", handleKeyDown, { capture: true });
    return () => document.removeEventListener("keydown", handleKeyDown, { capture: true });
  }, [isEnabled]);
}

import { useEffect, useEffectEvent } from "react";

import type { DialogKeyOptions } from "./dialogTypes";

/** Safari ends a composition before its last `keydown`, which only this key code identifies. */
const IME_KEY_CODE = 229;

/** Calls `onDismiss` on Escape, and `onSubmit` on Cmd+Enter or Ctrl+Enter. */
export function useDialogKeys({ isEnabled, onDismiss, onSubmit }: DialogKeyOptions): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isSubmitKey = event.key === "Enter" && (event.metaKey || event.ctrlKey);
    const isComposing = event.isComposing || event.keyCode === IME_KEY_CODE;
    if (isComposing || (event.key !== "Escape" && !isSubmitKey)) {
      return;
    }
    event.preventDefault();
    event.stopImmediatePropagation();
    if (!event.repeat) {
      (isSubmitKey ? onSubmit : onDismiss)?.();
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

import type { KeyboardEnvironment } from "./keyboardEnvironment";

export function getKeyboardEnvironment(): KeyboardEnvironment {
  return {
    hasKeyboard: !window.matchMedia("(pointer: coarse)").matches,
    hasCommandKey: navigator.userAgent.includes("Mac OS X"),
    isBrowserTab: window.matchMedia("(display-mode: browser)").matches,
  };
}

/** True if the focused element received the focus from the keyboard. */
export function isFocusVisible(): boolean {
  return document.activeElement?.matches(":focus-visible") ?? false;
}

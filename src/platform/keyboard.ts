import type { KeyboardEnvironment } from "./keyboardEnvironment";

export function getKeyboardEnvironment(): KeyboardEnvironment {
  return { hasKeyboard: false, hasCommandKey: false, isBrowserTab: false };
}

/** False because iOS and Android draw their own focus indicator. */
export function isFocusVisible(): boolean {
  return false;
}

import { getKeyboardEnvironment } from "../../platform/keyboard";
import { matchShortcut } from "./shortcutMatching";
import type { ShortcutName } from "./shortcuts";

export const TEXT_FIELD_SELECTOR = "input:not([type='checkbox']), textarea";

export function isTextField(target: EventTarget | null): target is HTMLInputElement | HTMLTextAreaElement {
  return target instanceof Element && target.matches(TEXT_FIELD_SELECTOR);
}

export function findShortcutName(event: KeyboardEvent, areSingleKeysEnabled = false): ShortcutName | undefined {
  const { hasCommandKey } = getKeyboardEnvironment();
  return matchShortcut(event, { hasCommandKey, isInTextField: isTextField(event.target), areSingleKeysEnabled });
}

import type { KeyboardEnvironment } from "../../platform/keyboardEnvironment";
import { isSingleKeyBinding, SHORTCUTS, type KeyBinding, type ShortcutName } from "./shortcuts";

export type ShortcutHints = Partial<Record<ShortcutName, string>>;

const KEY_LABELS: Partial<Record<string, string>> = {
  " ": "Space",
  Escape: "Esc",
  ArrowUp: "↑",
  ArrowDown: "↓",
  ArrowLeft: "←",
  ArrowRight: "→",
};
const APPLE_KEY_LABELS: typeof KEY_LABELS = { ...KEY_LABELS, Enter: "Return", Backspace: "⌫", Delete: "⌦" };
const MODIFIER_LABELS = { primary: "Ctrl+", alt: "Alt+" };
const APPLE_MODIFIER_LABELS = { primary: "⌘", alt: "⌥" };

export function formatBinding({ key, modifier }: KeyBinding, hasCommandKey: boolean): string {
  const keyLabels = hasCommandKey ? APPLE_KEY_LABELS : KEY_LABELS;
  const modifierLabels = hasCommandKey ? APPLE_MODIFIER_LABELS : MODIFIER_LABELS;
  const keyLabel = keyLabels[key] ?? (key.length === 1 ? key.toUpperCase() : key);
  return modifier ? modifierLabels[modifier] + keyLabel : keyLabel;
}

/** Returns the text of each shortcut's first binding that works in `environment`. */
export function buildShortcutHints(environment: KeyboardEnvironment, areSingleKeysEnabled: boolean): ShortcutHints {
  const isAvailable = (binding: KeyBinding): boolean =>
    environment.hasKeyboard &&
    !(environment.isBrowserTab && binding.isReservedByBrowser) &&
    (areSingleKeysEnabled || !isSingleKeyBinding(binding));

  const hints: ShortcutHints = {};
  for (const { name, bindings } of SHORTCUTS) {
    const binding = bindings.find(isAvailable);
    if (binding) {
      hints[name] = formatBinding(binding, environment.hasCommandKey);
    }
  }
  return hints;
}

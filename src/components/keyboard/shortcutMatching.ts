import { isCompositionKey } from "../ui/imeComposition";
import { isSingleKeyBinding, SHORTCUTS, type KeyBinding, type ShortcutName } from "./shortcuts";

/** Some layouts need Shift to type these characters. */
const SHIFTED_CHARACTER = /^[\d?]$/;

type KeyPress = Pick<
  KeyboardEvent,
  "key" | "code" | "keyCode" | "isComposing" | "metaKey" | "ctrlKey" | "altKey" | "shiftKey"
>;

interface MatchContext {
  hasCommandKey: boolean;
  isInTextField: boolean;
  areSingleKeysEnabled: boolean;
}

/** Uses the key's position where the layout types no digit (AZERTY) or no Latin letter (kana) with it. */
function normalizeKey({ key, code, shiftKey }: KeyPress): string {
  if (!shiftKey && /^Digit\d$/.test(code)) {
    return code.slice(-1);
  }
  // Autofill dispatches `keydown` events without `key`, which this test also excludes.
  if (!/^.$/.test(key)) {
    return key;
  }
  const character = key.normalize("NFKC");
  const isAscii = /^[ -~]$/.test(character);
  return (!isAscii && code.startsWith("Key") ? code.slice(-1) : character).toLowerCase();
}

function hasExactModifiers(keyPress: KeyPress, { key, modifier }: KeyBinding, hasCommandKey: boolean): boolean {
  return (
    keyPress.metaKey === (modifier === "primary" && hasCommandKey) &&
    keyPress.ctrlKey === (modifier === "primary" && !hasCommandKey) &&
    keyPress.altKey === (modifier === "alt") &&
    (!keyPress.shiftKey || SHIFTED_CHARACTER.test(key))
  );
}

export function matchShortcut(keyPress: KeyPress, context: MatchContext): ShortcutName | undefined {
  if (isCompositionKey(keyPress)) {
    return undefined;
  }
  const key = normalizeKey(keyPress);
  const isMatch = (binding: KeyBinding): boolean =>
    binding.key === key &&
    hasExactModifiers(keyPress, binding, context.hasCommandKey) &&
    (!context.isInTextField || binding.worksInTextField === true) &&
    (context.areSingleKeysEnabled || !isSingleKeyBinding(binding));
  return SHORTCUTS.find(({ bindings }) => bindings.some(isMatch))?.name;
}

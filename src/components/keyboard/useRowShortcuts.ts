import type { ShortcutActions } from "./shortcuts";

/** Returns no props because React Native has no key events on iOS and Android. */
export function useRowShortcuts(_actions: ShortcutActions): object {
  return {};
}

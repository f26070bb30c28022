/** React Native has no key events on iOS and Android. */
export function GlobalShortcuts(): null {
  return null;
}

/** Safari ends a composition before its last `keydown`, which only this key code identifies. */
const IME_KEY_CODE = 229;

/** Returns true for a key event that belongs to an IME composition. */
export function isCompositionKey(event: { isComposing?: boolean; keyCode?: number }): boolean {
  return event.isComposing === true || event.keyCode === IME_KEY_CODE;
}

import type { RefObject } from "react";

/** Returns "" because TextInput has no paste event on iOS and Android. */
export function usePastedText(_inputRef: RefObject<unknown>, _value: string): string {
  return "";
}

import { useSyncExternalStore } from "react";

interface KeyboardState {
  isVisible: boolean;
  height: number;
}

let keyboardState: KeyboardState = { isVisible: false, height: 0 };
const listeners = new Set<() => void>();

function subscribeToKeyboard(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function emitKeyboardHeight(height: number): void {
  keyboardState = { isVisible: height > 0, height };
  listeners.forEach((listener) => listener());
}

export function useKeyboardState<Value>(selector?: (state: KeyboardState) => Value): Value | KeyboardState {
  const state = useSyncExternalStore(subscribeToKeyboard, () => keyboardState);
  return selector ? selector(state) : state;
}

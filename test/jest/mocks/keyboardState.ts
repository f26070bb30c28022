import { useSyncExternalStore } from "react";
import { DeviceEventEmitter, type EmitterSubscription } from "react-native";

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

export const KeyboardEvents = {
  addListener: (eventName: string, listener: () => void): EmitterSubscription =>
    DeviceEventEmitter.addListener(`KeyboardController::${eventName}`, listener),
};

export function emitKeyboardHeight(height: number): void {
  keyboardState = { isVisible: height > 0, height };
  listeners.forEach((listener) => listener());
}

export function useKeyboardState<Value>(selector?: (state: KeyboardState) => Value): Value | KeyboardState {
  const state = useSyncExternalStore(subscribeToKeyboard, () => keyboardState);
  return selector ? selector(state) : state;
}

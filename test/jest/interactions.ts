import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { emitKeyboardHeight } from "./mocks/keyboardState";

/** Longer than the transition of a sheet, dialog or toast. */
const ANIMATION_TIMEOUT_MS = 300;

/** Advances the fake timers by `durationMs` and applies the resulting state updates. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances by 600 ms, which is less than a toast's timeout or the delayed removal of a done row. */
export async function finishAnimations(): Promise<void> {
  // React renders between the steps, so an animation that starts from a promise or a timer also finishes.
  for (const durationMs of [0, ANIMATION_TIMEOUT_MS, ANIMATION_TIMEOUT_MS]) {
    await advanceTime(durationMs);
  }
}

/** Presses the control with this accessible name and waits for the transition that follows. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await finishAnimations();
}

/** Replaces the text of the field with this label and waits for its validation. */
export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Presses Android's Back button. The iOS preset ignores it. */
export async function pressAndroidBack(): Promise<void> {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await finishAnimations();
}

/** Shows the soft keyboard, or hides it if `height` is 0. */
export function setKeyboardHeight(height: number): void {
  act(() => emitKeyboardHeight(height));
}

/** Sets the system's Reduce Motion setting. Call it before rendering: the app reads it at launch. */
export function setReducedMotion(isEnabled: boolean): void {
  jest.mocked(useReducedMotion).mockReturnValue(isEnabled);
}

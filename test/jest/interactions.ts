import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

/** Longer than any sheet, dialog or swipe animation; shorter than a toast or the delayed removal of a done row. */
const ANIMATION_TIMEOUT_MS = 600;

/** Advances the fake timers by `durationMs` and applies the resulting state updates. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function finishAnimations(): Promise<void> {
  await advanceTime(ANIMATION_TIMEOUT_MS);
}

/** Presses Android's Back button. The iOS preset ignores it. */
export async function pressAndroidBack(): Promise<void> {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await finishAnimations();
}

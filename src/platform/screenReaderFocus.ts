import { AccessibilityInfo, type HostInstance } from "react-native";

/** Neither system reports which element a screen reader is on, so the last activated control stands for it. */
let activeControl: HostInstance | undefined;
let focusTimer: ReturnType<typeof setTimeout> | undefined;

export function getActiveControl(): HostInstance | undefined {
  return activeControl;
}

export function recordActiveControl(event: { currentTarget: HostInstance }): void {
  activeControl = event.currentTarget;
}

/** VoiceOver activates a control with a touch, and TalkBack with a click. */
export const ACTIVATION_TRACKING_PROPS = { onTouchStart: recordActiveControl, onClickCapture: recordActiveControl };

export function cancelFocusReturn(): void {
  clearTimeout(focusTimer);
}

export function focusElement(element: HostInstance): void {
  cancelFocusReturn();
  AccessibilityInfo.sendAccessibilityEvent(element, "focus");
}

/** Makes `control` the active control now, and focuses it after `delayMs` if it is still mounted. */
export function scheduleFocusReturn(control: HostInstance | undefined, delayMs: number): void {
  cancelFocusReturn();
  activeControl = control;
  focusTimer = setTimeout(() => control?.isConnected && focusElement(control), delayMs);
}

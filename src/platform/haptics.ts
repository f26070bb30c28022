import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

type HapticEffect = "light" | "selection" | "success" | "warning";

const DEFAULT_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Unlike the functions above, these follow Android's touch feedback setting and need no VIBRATE permission. */
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  light: AndroidHaptics.Virtual_Key,
  selection: AndroidHaptics.Context_Click,
  success: AndroidHaptics.Confirm,
  warning: AndroidHaptics.Reject,
};

export function playHaptic(effect: HapticEffect): void {
  const playback =
    Platform.OS === "android" ? performAndroidHapticsAsync(ANDROID_EFFECTS[effect]) : DEFAULT_EFFECTS[effect]();
  // A device without the effect rejects; the action that the effect accompanies has still succeeded.
  playback.catch(() => undefined);
}

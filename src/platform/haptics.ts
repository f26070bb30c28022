import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

const HAPTIC_EFFECTS = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a haptic engine may reject; the action that the effect accompanies has still succeeded.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}

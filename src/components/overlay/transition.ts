import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from "react-native-reanimated";

import { useCurrentOverlay } from "./overlayContexts";

export const TRANSITION_DURATION_MS = 240;
export const TRANSITION_EASING = Easing.out(Easing.cubic);

/** Returns the duration for a library's own animation: one frame at most under Reduce Motion. */
export function useTransitionDuration(): number {
  return useReducedMotion() ? 1 : TRANSITION_DURATION_MS;
}

/** Fades a view in when the current overlay opens and out when it closes. */
export function useFadeStyle(): AnimatedStyle<ViewStyle> {
  const { isClosing } = useCurrentOverlay();
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, { duration: TRANSITION_DURATION_MS, easing: TRANSITION_EASING }));
  }, [isClosing, opacity]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

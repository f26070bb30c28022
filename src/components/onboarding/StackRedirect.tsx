import { useFocusEffect } from "expo-router";

import { useOnboardingNavigation } from "./useOnboardingNavigation";

/** Renders nothing, and navigates to `destination` once its screen has focus. */
export function StackRedirect({ destination }: { destination: "onboarding" | "go" }): null {
  const { startOnboarding, finishOnboarding } = useOnboardingNavigation();
  useFocusEffect(destination === "go" ? finishOnboarding : startOnboarding);
  return null;
}

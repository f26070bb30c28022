import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FirstLaunchGuide } from "../src/components/onboarding/FirstLaunchGuide";
import { ReplayedGuide } from "../src/components/onboarding/ReplayedGuide";
import { StackRedirect } from "../src/components/onboarding/StackRedirect";
import { useAppSelector } from "../src/hooks/useAppStore";

export default function OnboardingRoute(): ReactElement {
  const { replay } = useLocalSearchParams<{ replay?: string }>();
  const isOnboardingDone = useAppSelector((state) => state.settings.onboardingDone);

  if (!isOnboardingDone) {
    return <FirstLaunchGuide />;
  }
  // A bookmark or history entry from the first launch has no `replay` parameter.
  return replay === "true" ? <ReplayedGuide /> : <StackRedirect destination="go" />;
}

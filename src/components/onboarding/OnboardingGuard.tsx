import { useFocusEffect } from "expo-router";
import type { Route } from "expo-router/react-navigation";
import type { ReactElement } from "react";

import { ONBOARDING_ROUTE_NAME } from "../../hooks/routeMap";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectAccount } from "../../state/sync/syncSelectors";
import { useOnboardingNavigation } from "./useOnboardingNavigation";

function isAccountRoute(routeName: string): boolean {
  return routeName.split("/").includes("account");
}

/** Renders nothing, and replaces the whole stack once its screen has focus. */
export function StackRedirect({ destination }: { destination: "onboarding" | "go" }): null {
  const { startOnboarding, finishOnboarding } = useOnboardingNavigation();
  useFocusEffect(destination === "go" ? finishOnboarding : startOnboarding);
  return null;
}

/** Wraps each screen of the root stack. Until onboarding is done, only it and the account screens are rendered. */
export function OnboardingGuard({ route, children }: { route: Route<string>; children: ReactElement }): ReactElement {
  const isOnboardingDone = useAppSelector((state) => state.settings.onboardingDone);
  const isSignedIn = useAppSelector((state) => selectAccount(state) !== null);

  if (isOnboardingDone || isAccountRoute(route.name)) {
    return children;
  }
  // The redirect waits for focus, so an account screen can show a recovery code first.
  if (isSignedIn) {
    return <StackRedirect destination="go" />;
  }
  return route.name === ONBOARDING_ROUTE_NAME ? children : <StackRedirect destination="onboarding" />;
}

import type { Route } from "expo-router/react-navigation";
import type { ReactElement } from "react";

import { ONBOARDING_ROUTE_NAME } from "../../hooks/routeMap";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectAccount } from "../../state/sync/syncSelectors";
import { StackRedirect } from "./StackRedirect";

const SIGN_IN_ROUTE_NAME = "(modals)/account/sign-in";

/** Wraps each screen of the root stack. Until onboarding is done, only it and sign-in are rendered. */
export function OnboardingGuard({ route, children }: { route: Route<string>; children: ReactElement }): ReactElement {
  const isOnboardingDone = useAppSelector((state) => state.settings.onboardingDone);
  const isSignedIn = useAppSelector((state) => selectAccount(state) !== null);

  if (isOnboardingDone || route.name === SIGN_IN_ROUTE_NAME) {
    return children;
  }
  // The redirect waits for focus, so the sign-in screen can show a recovery code first.
  if (isSignedIn) {
    return <StackRedirect destination="go" />;
  }
  return route.name === ONBOARDING_ROUTE_NAME ? children : <StackRedirect destination="onboarding" />;
}

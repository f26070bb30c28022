import { CommonActions, StackActions, useNavigation } from "expo-router/react-navigation";
import { useMemo } from "react";

import { ONBOARDING_ROUTE_NAME, TABS_GROUP } from "../../hooks/routeMap";
import { useAppDispatch } from "../../hooks/useAppStore";
import { settingsChanged } from "../../state/settingsSlice";

interface OnboardingNavigation {
  /** Makes onboarding the only route of the root stack. */
  startOnboarding: () => void;
  /** Marks onboarding as done and replaces it with GO, so that Back cannot return to it. */
  finishOnboarding: () => void;
}

export function useOnboardingNavigation(): OnboardingNavigation {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return useMemo(
    () => ({
      startOnboarding: () => navigation.dispatch(CommonActions.reset({ routes: [{ name: ONBOARDING_ROUTE_NAME }] })),
      finishOnboarding: () => {
        dispatch(settingsChanged({ onboardingDone: true }));
        // `popTo` replaces the current route if the tabs are not in the stack.
        navigation.dispatch(StackActions.popTo(TABS_GROUP));
      },
    }),
    [navigation, dispatch],
  );
}

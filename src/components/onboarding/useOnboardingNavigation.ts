import { CommonActions, useNavigation } from "expo-router/react-navigation";
import { useMemo } from "react";

import { ONBOARDING_ROUTE_NAME, TABS_GROUP } from "../../hooks/routeMap";
import { useAppDispatch } from "../../hooks/useAppStore";
import { settingsChanged } from "../../state/settingsSlice";

interface OnboardingNavigation {
  startOnboarding: () => void;
  /** Marks onboarding as done and opens GO. */
  finishOnboarding: () => void;
}

/** Both functions leave one route in the root stack, so that Back cannot cross between onboarding and the app. */
export function useOnboardingNavigation(): OnboardingNavigation {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return useMemo(() => {
    function resetStack(routeName: string): void {
      navigation.dispatch(CommonActions.reset({ routes: [{ name: routeName }] }));
    }
    return {
      startOnboarding: () => resetStack(ONBOARDING_ROUTE_NAME),
      finishOnboarding: () => {
        dispatch(settingsChanged({ onboardingDone: true }));
        resetStack(TABS_GROUP);
      },
    };
  }, [navigation, dispatch]);
}

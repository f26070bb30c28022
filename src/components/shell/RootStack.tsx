import { DefaultTheme, Stack, ThemeProvider, type Theme } from "expo-router";
import { useMemo, type ReactElement } from "react";

import { isModalRoute, ONBOARDING_ROUTE_NAME } from "../../hooks/routeMap";
import { useAppSelector } from "../../hooks/useAppStore";
import { useTheme } from "../../hooks/useTheme";
import { GlobalShortcuts } from "../keyboard/GlobalShortcuts";
import { OnboardingGuard } from "../onboarding/OnboardingGuard";
import { MODAL_SCREEN_OPTIONS } from "../overlay/modalScreenOptions";
import { SidebarLayout } from "./SidebarLayout";

const ONBOARDING_OPTIONS = { animation: "fade", gestureEnabled: false } as const;

/** Until onboarding is done, every screen has its layout, which has no sidebar. */
const ONBOARDING_ROUTES = [{ key: ONBOARDING_ROUTE_NAME, name: ONBOARDING_ROUTE_NAME }];

/** The navigators paint these colors behind each screen and during transitions. */
function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [scheme, colors],
  );
}

export function RootStack(): ReactElement {
  const navigationTheme = useNavigationTheme();
  const isOnboardingDone = useAppSelector((state) => state.settings.onboardingDone);

  return (
    <ThemeProvider value={navigationTheme}>
      <GlobalShortcuts />
      <Stack
        layout={({ state, children }) => (
          <SidebarLayout routes={isOnboardingDone ? state.routes : ONBOARDING_ROUTES}>{children}</SidebarLayout>
        )}
        screenLayout={({ route, children }) => <OnboardingGuard route={route}>{children}</OnboardingGuard>}
        screenOptions={({ route }) => ({
          headerShown: false,
          // On iOS 26 the default is true, and a back swipe from anywhere would compete with row swipes.
          fullScreenGestureEnabled: false,
          ...(isModalRoute(route.name) && MODAL_SCREEN_OPTIONS),
          ...(route.name === ONBOARDING_ROUTE_NAME && ONBOARDING_OPTIONS),
        })}
      />
    </ThemeProvider>
  );
}

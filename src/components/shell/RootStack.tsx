import { DefaultTheme, Stack, ThemeProvider, type Theme } from "expo-router";
import { useMemo, type ReactElement } from "react";

import { isModalRoute, ONBOARDING_ROUTE_NAME } from "../../hooks/routeMap";
import { useTheme } from "../../hooks/useTheme";
import { MODAL_SCREEN_OPTIONS } from "../overlay/modalScreenOptions";
import { SidebarLayout } from "./SidebarLayout";

const ONBOARDING_OPTIONS = { animation: "fade", gestureEnabled: false } as const;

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

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        layout={({ state, children }) => <SidebarLayout routes={state.routes}>{children}</SidebarLayout>}
        screenOptions={({ route }) => ({
          headerShown: false,
          ...(isModalRoute(route.name) && MODAL_SCREEN_OPTIONS),
          ...(route.name === ONBOARDING_ROUTE_NAME && ONBOARDING_OPTIONS),
        })}
      />
    </ThemeProvider>
  );
}

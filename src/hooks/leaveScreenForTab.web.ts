import type { useNavigationContainerRef } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";

import { TAB_ROUTES, TABS_GROUP, type TabName } from "./routeMap";

/**
 * Closes every screen above the tabs and selects the tab, in a new history entry so that Back reopens the screen.
 * When a stack shrinks, expo-router goes back in the browser's history. When a stack is replaced, it only rewrites the
 * current entry.
 */
export function leaveScreenForTab(tabName: TabName, navigationRef: ReturnType<typeof useNavigationContainerRef>): void {
  const { routeName, path } = TAB_ROUTES[tabName];
  // Routes that keep their keys stay mounted, with their scroll positions and typed text.
  const stackState = navigationRef.getRootState()?.routes[0]?.state;
  const tabsRoute = stackState?.routes.find((route) => route.name === TABS_GROUP);
  const tabRoutes = tabsRoute?.state?.routes.map(({ key, name }) => ({ key, name })) ?? [];
  const selectedRoute = tabRoutes.find((route) => route.name === routeName) ?? { name: routeName };
  const routes = [selectedRoute, ...tabRoutes.filter((route) => route !== selectedRoute)];

  window.history.pushState(null, "", path);
  navigationRef.dispatch(
    CommonActions.reset({ routes: [{ key: tabsRoute?.key, name: TABS_GROUP, state: { index: 0, routes } }] }),
  );
}

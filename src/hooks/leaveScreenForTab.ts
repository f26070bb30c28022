import { router, type useNavigationContainerRef } from "expo-router";

import { TAB_ROUTES, type TabName } from "./routeMap";

/** Closes every screen above the tabs and selects the tab. */
export function leaveScreenForTab(
  tabName: TabName,
  _navigationRef: ReturnType<typeof useNavigationContainerRef>,
): void {
  router.dismissTo(TAB_ROUTES[tabName].path);
}

import { getFocusedRouteNameFromRoute, type Route } from "expo-router/react-navigation";

import { findTabName, ISSUE_ROUTE_NAME, TABS_GROUP, type TabName } from "../../hooks/routeMap";

/** A key of the `navigation` strings. */
export type ScreenName = TabName | "search" | "settings" | "issue" | "dropped" | "completed" | "weeklyReview";

const SCREEN_NAMES_BY_ROUTE_NAME: Record<string, ScreenName> = {
  [ISSUE_ROUTE_NAME]: "issue",
  search: "search",
  "settings/index": "settings",
  dropped: "dropped",
  completed: "completed",
  "weekly-review": "weeklyReview",
};

/** Names a route of the root stack. The tabs route is named after its selected tab. */
export function findScreenName(route: Route<string>): ScreenName | undefined {
  if (route.name === TABS_GROUP) {
    return findTabName(getFocusedRouteNameFromRoute(route)) ?? "go";
  }
  return SCREEN_NAMES_BY_ROUTE_NAME[route.name];
}

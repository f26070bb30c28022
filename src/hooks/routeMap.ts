export const TAB_NAMES = ["go", "issues", "inbox", "review"] as const;
export type TabName = (typeof TAB_NAMES)[number];

/** `routeName` is the file name in `app/(tabs)`. */
export const TAB_ROUTES = {
  go: { routeName: "index", path: "/" },
  issues: { routeName: "issues", path: "/issues" },
  inbox: { routeName: "inbox", path: "/inbox" },
  review: { routeName: "review", path: "/review" },
} as const satisfies Record<TabName, { routeName: string; path: string }>;

export const TABS_GROUP = "(tabs)";
export const ISSUE_ROUTE_NAME = "issue/[id]";
export const ONBOARDING_ROUTE_NAME = "onboarding";

/** Puts the tabs below a screen that a deep link opens, so that Back has a destination. */
export const ROOT_LAYOUT_SETTINGS = { anchor: TABS_GROUP };

/** The screens that have a fixed URL and are not tabs. */
export type ScreenPath =
  | "/search"
  | "/settings"
  | `/settings/${string}`
  | "/dropped"
  | "/completed"
  | "/weekly-review"
  | "/onboarding?replay=true"
  | "/paste-list"
  | `/account/${string}`;

/** With no parameter, the editor creates a root issue. `field` is the field that takes the focus. */
export type IssueEditorParams = { id?: string; parentId?: string; fromTaskId?: string; field?: "hypothesis" };

/** With no parameter, the editor creates an unlinked task. */
export type TaskEditorParams = { id?: string; issueId?: string; today?: "true"; field?: "note" };

interface RouteDescription {
  name: string;
  params?: { id?: string; issue?: string };
}

/** expo-router declares no parameter list, so its own type for the current route is `never`. */
export function getFocusedRoute(navigationRef: {
  getCurrentRoute: () => RouteDescription | undefined;
}): RouteDescription | undefined {
  return navigationRef.getCurrentRoute();
}

export function isModalRoute(routeName: string): boolean {
  return routeName.startsWith("(modals)/");
}

export function findTabName(routeName: string | undefined): TabName | undefined {
  return TAB_NAMES.find((tabName) => TAB_ROUTES[tabName].routeName === routeName);
}

/** Returns the id of the issue that `route` shows, as its own screen or in a tab's detail pane. */
export function findDisplayedIssueId(route: RouteDescription): string | undefined {
  return route.name === ISSUE_ROUTE_NAME ? route.params?.id : route.params?.issue;
}

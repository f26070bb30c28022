import { router, useNavigationContainerRef } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";
import { useMemo } from "react";
import { Dimensions } from "react-native";

import { BREAKPOINTS } from "../theme/metrics";
import { goBack } from "./goBack";
import { leaveScreenForTab } from "./leaveScreenForTab";
import {
  findTabName,
  getFocusedRoute,
  isModalRoute,
  ONBOARDING_ROUTE_NAME,
  TAB_ROUTES,
  type IssueEditorParams,
  type ScreenPath,
  type TabName,
  type TaskEditorParams,
} from "./routeMap";

interface AppNavigation {
  /** Closes every screen above the tabs and selects the tab. */
  openTab: (tabName: TabName) => void;
  openScreen: (path: ScreenPath) => void;
  /** Uses the detail pane on a tab of a window that is wide enough, and a pushed screen otherwise. */
  openIssue: (issueId: string) => void;
  /** Closes the focused Issue Detail, whether it is the pane or a pushed screen. */
  closeIssue: () => void;
  openIssueEditor: (params?: IssueEditorParams) => void;
  openTaskEditor: (params?: TaskEditorParams) => void;
  goBack: () => void;
}

/** True for a screen that the browser's Back button must not reopen after the user has left it. */
function isTransientRoute(routeName = ""): boolean {
  return isModalRoute(routeName) || routeName === ONBOARDING_ROUTE_NAME || routeName === "weekly-review";
}

// Unlike `push`, `navigate` does not open a second copy of the focused screen, so a double tap opens one.
function createAppNavigation(navigationRef: ReturnType<typeof useNavigationContainerRef>): AppNavigation {
  const isTabFocused = (): boolean => findTabName(getFocusedRoute(navigationRef)?.name) !== undefined;

  return {
    openTab: (tabName) => {
      if (isTabFocused()) {
        router.navigate(TAB_ROUTES[tabName].path);
      } else if (isTransientRoute(getFocusedRoute(navigationRef)?.name)) {
        router.dismissTo(TAB_ROUTES[tabName].path);
      } else {
        leaveScreenForTab(tabName, navigationRef);
      }
    },
    openScreen: (path) => router.navigate(path),
    openIssue: (issueId) => {
      if (isTabFocused() && Dimensions.get("window").width >= BREAKPOINTS.detailPane) {
        router.setParams({ issue: issueId });
      } else {
        router.navigate({ pathname: "/issue/[id]", params: { id: issueId } });
      }
    },
    closeIssue: () => {
      if (isTabFocused()) {
        navigationRef.dispatch(CommonActions.replaceParams({}));
      } else {
        goBack();
      }
    },
    openIssueEditor: (params) => router.navigate({ pathname: "/issue-editor", params }),
    openTaskEditor: (params) => router.navigate({ pathname: "/task-editor", params }),
    goBack,
  };
}

/** The functions are stable and read the route and width when called, so navigation never re-renders the caller. */
export function useAppNavigation(): AppNavigation {
  const navigationRef = useNavigationContainerRef();
  return useMemo(() => createAppNavigation(navigationRef), [navigationRef]);
}

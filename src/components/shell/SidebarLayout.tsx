import type { Route } from "expo-router/react-navigation";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { isModalRoute, ONBOARDING_ROUTE_NAME, TAB_NAMES } from "../../hooks/routeMap";
import { useLayout } from "../../hooks/useLayout";
import { InsetOverride } from "./InsetOverride";
import { findScreenName, type ScreenName } from "./screenNames";
import { Sidebar } from "./Sidebar";

const SIDEBAR_SCREEN_NAMES = new Set<ScreenName | undefined>([...TAB_NAMES, "search", "settings"]);

/** A deep link opens a screen without its parent below it, so a screen with a fixed parent names that parent. */
function findSectionName(route: Route<string>): ScreenName | undefined {
  if (route.name.startsWith("settings/")) {
    return "settings";
  }
  const screenName = findScreenName(route);
  return screenName === "weeklyReview" ? "review" : screenName;
}

interface SidebarLayoutProps {
  /** The routes of the root stack, from bottom to top. */
  routes: readonly Route<string>[];
  children: ReactNode;
}

export function SidebarLayout({ routes, children }: SidebarLayoutProps): ReactElement {
  const { isWide } = useLayout();
  const visibleRoute = routes.findLast((route) => !isModalRoute(route.name));
  const hasSidebar = isWide && visibleRoute?.name !== ONBOARDING_ROUTE_NAME;
  const selectedName = routes.map(findSectionName).findLast((name) => SIDEBAR_SCREEN_NAMES.has(name));

  return (
    <View style={styles.row}>
      {hasSidebar && <Sidebar selectedName={selectedName} isCovered={visibleRoute !== routes.at(-1)} />}
      <View role="main" style={styles.content}>
        <InsetOverride clearedEdge={hasSidebar ? "left" : null}>{children}</InsetOverride>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // As on phones, only `selectable` text and fields can be selected, so a drag or double click marks no labels.
  row: { flex: 1, flexDirection: "row", userSelect: "none" },
  content: { flex: 1 },
});

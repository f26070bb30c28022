import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";

import { findDisplayedIssueId, TAB_NAMES, TAB_ROUTES } from "../../hooks/routeMap";
import { useLayout } from "../../hooks/useLayout";
import { SyncNoticeAnnouncer } from "../sync/SyncNotices";
import { DetailPaneLayout } from "./DetailPaneLayout";
import { TabBar } from "./TabBar";
import { TabStoreProvider } from "./TabStoreProvider";

// The default on iOS and Android. Without it, a browser keeps the controls of unselected tabs in the Tab order.
if (Platform.OS === "web") {
  enableScreens();
}

/** A browser's Back button retraces every visited tab. Android's returns to GO and then leaves the app. */
const BACK_BEHAVIOR = Platform.OS === "web" ? "fullHistory" : "firstRoute";

interface TabNavigatorProps {
  /** Renders the detail pane for the selected tab's `issue` parameter. */
  renderIssuePane: (issueId: string) => ReactElement;
}

export function TabNavigator({ renderIssuePane }: TabNavigatorProps): ReactElement {
  const { isWide } = useLayout();

  return (
    <Tabs
      backBehavior={BACK_BEHAVIOR}
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => (isWide ? null : <TabBar {...tabBarProps} />)}
      screenLayout={({ route, children }) => <TabStoreProvider routeKey={route.key}>{children}</TabStoreProvider>}
      layout={({ state, children }) => {
        const selectedRoute = state.routes[state.index];
        const issueId = selectedRoute && findDisplayedIssueId(selectedRoute);
        return (
          <DetailPaneLayout pane={issueId ? renderIssuePane(issueId) : null}>
            {children}
            <SyncNoticeAnnouncer />
          </DetailPaneLayout>
        );
      }}
    >
      {TAB_NAMES.map((tabName) => (
        <Tabs.Screen key={tabName} name={TAB_ROUTES[tabName].routeName} />
      ))}
    </Tabs>
  );
}

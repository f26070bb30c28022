import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { AppRoot } from "../src/components/shell/AppRoot";
import { ROOT_LAYOUT_SETTINGS } from "../src/hooks/routeMap";
import { subscribeToForeground } from "../src/platform/foreground";
import { generateId } from "../src/platform/ids";
import { createKeyValueStore } from "../src/platform/keyValueStore";
import { createAppStore } from "../src/state/store";

void preventAutoHideAsync();

const store = createAppStore({
  keyValueStore: createKeyValueStore(),
  getNow: () => new Date(),
  generateId,
  subscribeToForeground,
});

export const unstable_settings = ROOT_LAYOUT_SETTINGS;

export default function AppLayout(): ReactElement {
  return <AppRoot store={store} />;
}

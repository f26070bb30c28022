import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { AppRoot } from "../src/components/shell/AppRoot";
import { ROOT_LAYOUT_SETTINGS } from "../src/hooks/routeMap";
import { subscribeToConnectivity } from "../src/platform/connectivity";
import { getDefaultServerUrl } from "../src/platform/defaultServerUrl";
import { deleteTemporaryFiles } from "../src/platform/files";
import { subscribeToForeground } from "../src/platform/foreground";
import { generateId } from "../src/platform/ids";
import { createKeyValueStore } from "../src/platform/keyValueStore";
import { createTokenStore } from "../src/platform/tokenStore";
import { createAppStore } from "../src/state/store";

void preventAutoHideAsync();
deleteTemporaryFiles();

const store = createAppStore({
  keyValueStore: createKeyValueStore(),
  tokenStore: createTokenStore(),
  fetch: (url, options) => fetch(url, options),
  defaultServerUrl: getDefaultServerUrl(),
  getRandomNumber: Math.random,
  getNow: () => new Date(),
  generateId,
  subscribeToForeground,
  subscribeToConnectivity,
});

export const unstable_settings = ROOT_LAYOUT_SETTINGS;

export default function AppLayout(): ReactElement {
  return <AppRoot store={store} />;
}

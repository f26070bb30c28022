import { userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement } from "react";

import { AppRoot } from "../src/components/shell/AppRoot";
import { ROOT_LAYOUT_SETTINGS } from "../src/hooks/routeMap";
import { createAppStore, type AppStore } from "../src/state/store";
import { TEST_NOW } from "./builders";
import { createTestDependencies, type TestStoreOptions } from "./createTestStore";
import { advanceTime } from "./jest/interactions";
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from "./memoryKeyValueStore";
import { buildStoredValues } from "./storedValues";

interface RenderAppOptions extends TestStoreOptions {
  /** Replaces `records` and `settings`. An empty store is a fresh install. */
  keyValueStore?: MemoryKeyValueStore;
  initialUrl?: string;
  /** The system time at launch. It advances with the fake timers. */
  now?: Date | string;
  /** Adds or replaces routes, by their path in `app` without the extension. */
  routes?: Record<string, () => ReactElement | null>;
}

interface RenderedApp {
  store: AppStore;
  user: ReturnType<typeof userEvent.setup>;
  keyValueStore: MemoryKeyValueStore;
  /** Returns the current path with its query string. */
  getUrl: () => string;
  /** Unmounts the app and launches it again on the same storage. */
  restartApp: (initialUrl?: string) => Promise<RenderedApp>;
}

interface RouterState {
  index?: number;
  routes: { name: string; params?: object; state?: RouterState }[];
}

/** Uses the focused route's parameters only: expo-router also leaves those of `initialUrl` on the parent routes. */
function formatUrl(pathname: string, state: RouterState | undefined): string {
  const route = state?.routes[state.index ?? 0];
  if (route?.state) {
    return formatUrl(pathname, route.state);
  }
  const queryPairs = Object.entries(route?.params ?? {}).filter(([name]) => !route?.name.includes(`[${name}]`));
  const query = queryPairs.map(([name, value]) => `${name}=${String(value)}`).join("&");
  return query ? `${pathname}?${query}` : pathname;
}

/** Renders the real routes on the real store with in-memory dependencies, and waits for the launch to finish. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { initialUrl, now = TEST_NOW, routes, ...storeOptions } = options;
  jest.setSystemTime(new Date(now));
  const keyValueStore = options.keyValueStore ?? createMemoryKeyValueStore(buildStoredValues(options));
  const store = createAppStore(createTestDependencies({ getNow: () => new Date(), ...storeOptions, keyValueStore }));
  const rootLayout = { default: () => <AppRoot store={store} />, unstable_settings: ROOT_LAYOUT_SETTINGS };

  const view = renderRouter({ appDir: "app", overrides: { ...routes, _layout: rootLayout } }, { initialUrl });
  await advanceTime(0);

  return {
    store,
    keyValueStore,
    user: userEvent.setup(),
    getUrl: () => formatUrl(view.getPathname(), view.getRouterState()),
    restartApp: (restartUrl = initialUrl) => {
      view.unmount();
      return renderApp({ ...options, keyValueStore, initialUrl: restartUrl, now: new Date() });
    },
  };
}

import { useNavigationState } from "expo-router/react-navigation";
import { useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { Provider } from "react-redux";

import { useAppStore } from "../../hooks/useAppStore";

/**
 * Notifies a tab of store changes only while it is selected. A visited tab stays mounted, and would otherwise rebuild
 * and render its list for every edit in another tab. It reads the current state when it is selected again.
 */
export function TabStoreProvider({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactElement {
  const store = useAppStore();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const [listeners] = useState(() => new Set<() => void>());

  const tabStore = useMemo(
    () => ({
      ...store,
      subscribe: (listener: () => void) => {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    }),
    [store, listeners],
  );

  useLayoutEffect(() => {
    if (!isSelected) {
      return;
    }
    const notifyListeners = (): void => listeners.forEach((listener) => listener());
    notifyListeners();
    return store.subscribe(notifyListeners);
  }, [store, listeners, isSelected]);

  return <Provider store={tabStore}>{children}</Provider>;
}

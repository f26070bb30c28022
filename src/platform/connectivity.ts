import { addEventListener, configure } from "@react-native-community/netinfo";

// The reachability check polls a third-party host. `configure` removes existing listeners, so it runs once, first.
configure({ reachabilityShouldRun: () => false });

/** Calls `listener` with the current state and on every change. An unknown state counts as connected. */
export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  return addEventListener(({ isConnected }) => listener(isConnected !== false));
}

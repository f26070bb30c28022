import type { KeyValueStore } from "../core/keyValueStore";
import type { TokenStore } from "../core/tokenStore";
import type { FetchFunction } from "../network/httpRequest";

/** Everything that the store needs from the device. The root layout passes the real ones; tests pass their own. */
export interface AppDependencies {
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  fetch: FetchFunction;
  /** Null if the user has to enter the sync server's address. */
  defaultServerUrl: string | null;
  /** Returns a number in [0, 1). */
  getRandomNumber: () => number;
  getNow: () => Date;
  /** Returns a lowercase UUID. */
  generateId: () => string;
  /** Returns a function that unsubscribes. */
  subscribeToForeground: (listener: (isForeground: boolean) => void) => () => void;
  /** Calls `listener` with the current state and on every change. Returns a function that unsubscribes. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => () => void;
}

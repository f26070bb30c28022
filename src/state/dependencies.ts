import type { KeyValueStore } from "../core/keyValueStore";

/** Everything that the store needs from the device. The root layout passes the real ones; tests pass their own. */
export interface AppDependencies {
  keyValueStore: KeyValueStore;
  getNow: () => Date;
  /** Returns a lowercase UUID. */
  generateId: () => string;
  /** Returns a function that unsubscribes. */
  subscribeToForeground: (listener: (isForeground: boolean) => void) => () => void;
}

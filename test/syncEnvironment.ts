import { INITIAL_SYNC_STATE } from "../src/core/syncState";
import { getTokenPrefix } from "../src/state/sync/sessionToken";
import type { TestStoreOptions } from "./createTestStore";
import { createFakeSyncServer, FAKE_SERVER_URL, type FakeSyncServer } from "./fakeSyncServer";
import type { FakeConnection } from "./fakeSyncServerConnection";
import { createMemoryTokenStore } from "./memoryTokenStore";

/** An account that exists only in the memory of a fake server. */
export const FAKE_CREDENTIALS = { username: "mika", password: "a long fake password" };

/** One device's connection to a fake server. */
export interface SyncEnvironment {
  /** For `createTestStore` or `renderApp`. */
  options: TestStoreOptions;
  server: FakeSyncServer;
  connection: FakeConnection;
  /** Reports the connectivity to the store. While it is false, every request fails. */
  setConnected: (isConnected: boolean) => void;
  setForeground: (isForeground: boolean) => void;
}

interface ObservableFlag {
  subscribe: (listener: (value: boolean) => void) => () => void;
  setValue: (value: boolean) => void;
}

function createObservableFlag(): ObservableFlag {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** The device starts signed out, with `server` as its default server. */
export function createSyncEnvironment(server = createFakeSyncServer()): SyncEnvironment {
  const connection = server.createConnection();
  const connectivity = createObservableFlag();
  const foreground = createObservableFlag();
  return {
    options: {
      fetch: connection.fetch,
      defaultServerUrl: FAKE_SERVER_URL,
      tokenStore: createMemoryTokenStore(),
      subscribeToConnectivity: connectivity.subscribe,
      subscribeToForeground: foreground.subscribe,
    },
    server,
    connection,
    setConnected(isConnected) {
      connection.setFault(isConnected ? null : "networkError");
      connectivity.setValue(isConnected);
    },
    setForeground: foreground.setValue,
  };
}

/** The device starts signed in to a new account with `FAKE_CREDENTIALS`, before its first sync. */
export function createSignedInEnvironment(overrides: TestStoreOptions = {}): SyncEnvironment {
  const environment = createSyncEnvironment();
  const { token, userId } = environment.server.addAccount(FAKE_CREDENTIALS);
  const account = { serverUrl: FAKE_SERVER_URL, userId, username: FAKE_CREDENTIALS.username };
  const options: TestStoreOptions = {
    ...environment.options,
    tokenStore: createMemoryTokenStore(getTokenPrefix(account) + token),
    sync: { ...INITIAL_SYNC_STATE, account, sessionStatus: "active" },
    ...overrides,
    settings: { syncEnabled: true, ...overrides.settings },
  };
  return { ...environment, options };
}

import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";

import { formatCalendarDate } from "../core/weeks";
import { createDeviceStorage } from "../storage/deviceStorage";
import { addAnsweredFocusListener } from "./answeredFocusListener";
import type { AppDependencies } from "./dependencies";
import { type AppDispatch, reduceRootState, type RootState, type ThunkServices } from "./rootState";
import { addSaveListeners } from "./saveListeners";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** The store starts empty and idle: dispatch `loadData()`, then `startBackgroundJobs()`. */
export function createAppStore(dependencies: AppDependencies): AppStore {
  const services: ThunkServices = {
    ...dependencies,
    storage: createDeviceStorage(dependencies.keyValueStore),
    syncRuntime: { activeRun: null, session: null },
    subscribeToActions: (effect) => listeners.startListening({ predicate: () => true, effect }),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkServices>({ extra: services });
  addSaveListeners(listeners.startListening);
  addAnsweredFocusListener(listeners.startListening);

  return configureStore({
    reducer: reduceRootState,
    preloadedState: {
      today: formatCalendarDate(dependencies.getNow()),
      defaultServerUrl: dependencies.defaultServerUrl,
    },
    // The state is the user's private text, so it is not offered to browser extensions.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}

import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider } from "react-redux";

import { KeyboardProvider } from "../../platform/softKeyboard";
import type { AppStore } from "../../state/store";
import { AppLoader } from "../launch/AppLoader";
import { RenderErrorBoundary } from "../launch/RenderErrorBoundary";
import { OverlayHost } from "../overlay/OverlayHost";
import { AppBannerLayout } from "./AppBannerLayout";
import { PreferencesProvider } from "./PreferencesProvider";
import { RootStack } from "./RootStack";
import { QuickAddProvider } from "./useQuickAdd";

/** The whole app, given its store. expo-router supplies the `SafeAreaProvider`. */
export function AppRoot({ store }: { store: AppStore }): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <Provider store={store}>
          <PreferencesProvider>
            <AppLoader>
              <RenderErrorBoundary>
                <QuickAddProvider>
                  <OverlayHost>
                    <AppBannerLayout>
                      <RootStack />
                    </AppBannerLayout>
                  </OverlayHost>
                </QuickAddProvider>
              </RenderErrorBoundary>
            </AppLoader>
          </PreferencesProvider>
        </Provider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

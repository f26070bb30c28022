import { render } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ThemeProvider } from "../../src/hooks/useTheme";
import { createI18n, type Language } from "../../src/i18n/createI18n";

/** Renders a component that needs the theme and the strings, but no store or router. */
export function renderUi(element: ReactElement, language: Language = "en"): void {
  const i18n = createI18n(language);

  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <GestureHandlerRootView>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider scheme="dark">{children}</ThemeProvider>
        </I18nextProvider>
      </GestureHandlerRootView>
    );
  }

  render(element, { wrapper: Providers });
}

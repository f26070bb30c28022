import { useLocales, type Locale } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";

import { useAppSelector } from "../../hooks/useAppStore";
import { ThemeProvider } from "../../hooks/useTheme";
import { createI18n, type Language } from "../../i18n/createI18n";
import { applySystemAppearance } from "../../platform/appearance";
import { setDocumentLanguage } from "../../platform/documentMetadata";
import { COLORS_BY_SCHEME } from "../../theme/colors";

/** Returns the first of the device's preferred languages that the app supports, or English. */
function chooseLanguage(locales: readonly Locale[]): Language {
  return locales.map((locale) => locale.languageCode).find((code) => code === "en" || code === "ja") ?? "en";
}

/** Provides the language and theme of the settings. A setting of "system" follows the device as it changes. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const languageSetting = useAppSelector((state) => state.settings.language);
  const deviceLanguage = chooseLanguage(useLocales());
  const language = languageSetting === "system" ? deviceLanguage : languageSetting;
  const i18n = useMemo(() => createI18n(language), [language]);

  const isLoading = useAppSelector((state) => state.persistence.loadStatus === "loading");
  const themeSetting = useAppSelector((state) => state.settings.theme);
  const deviceScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = themeSetting === "system" ? deviceScheme : themeSetting;

  useLayoutEffect(() => setDocumentLanguage(language), [language]);
  useLayoutEffect(() => {
    // Until the settings load, `themeSetting` is only the default, and would replace the theme of the last launch.
    if (!isLoading) {
      applySystemAppearance(themeSetting, COLORS_BY_SCHEME[scheme].background);
    }
  }, [isLoading, themeSetting, scheme]);

  return (
    <I18nextProvider i18n={i18n}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemeProvider scheme={scheme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

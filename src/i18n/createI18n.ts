import { createInstance, type i18n as I18n } from "i18next";

import { en } from "./en";
import { ja } from "./ja";

export type Language = "en" | "ja";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * Replaces each `{{name}}` in one pass. The default interpolator searches its own output, so a value that contains
 * `{{name}}` would receive the value of a later placeholder.
 */
const singlePassFormat = {
  type: "i18nFormat",
  parse: (template: string, values: Record<string, string | number>): string =>
    template.replace(/\{\{(\w+)\}\}/g, (placeholder, name: string) => String(values[name] ?? placeholder)),
} as const;

/** Returns an initialized instance for react-i18next's `I18nextProvider`. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance().use(singlePassFormat);
  void i18n.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
  });
  return i18n;
}

import type { i18n as I18n } from "i18next";
import { useContext } from "react";
import { I18nContext } from "react-i18next";

/**
 * Returns the instance of `I18nextProvider`. Each language has its own, so a language change renders every caller.
 * react-i18next's `useTranslation` would copy the instance and subscribe to it, a dozen times for each row.
 */
export function useI18n(): I18n {
  return useContext(I18nContext).i18n;
}

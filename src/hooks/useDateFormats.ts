import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { createDateFormats, type DateFormats } from "../i18n/dateFormats";

export function useDateFormats(): DateFormats {
  const { i18n } = useTranslation();
  const language = i18n.language === "ja" ? "ja" : "en";
  return useMemo(() => createDateFormats(language), [language]);
}

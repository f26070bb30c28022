import { useMemo } from "react";

import { createDateFormats, type DateFormats } from "../i18n/dateFormats";
import { useI18n } from "./useI18n";

export function useDateFormats(): DateFormats {
  const language = useI18n().language === "ja" ? "ja" : "en";
  return useMemo(() => createDateFormats(language), [language]);
}

import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { setDocumentTitle } from "../platform/documentMetadata";

/** Sets the desktop window's title whenever the calling screen has focus. */
export function useDocumentTitle(screenTitle: string): void {
  const { t } = useTranslation();
  const documentTitle = `${screenTitle} · ${t("common.appName")}`;
  useFocusEffect(useCallback(() => setDocumentTitle(documentTitle), [documentTitle]));
}

import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useI18n } from "../../hooks/useI18n";
import { setDocumentTitle } from "../../platform/documentMetadata";

/**
 * Sets the desktop window's title whenever the enclosing screen has focus. It is a component because `useFocusEffect`
 * renders its caller again when the focus changes.
 */
export function DocumentTitle({ screenTitle }: { screenTitle: string }): null {
  const { t } = useI18n();
  const documentTitle = `${screenTitle} · ${t("common.appName")}`;
  useFocusEffect(useCallback(() => setDocumentTitle(documentTitle), [documentTitle]));
  return null;
}

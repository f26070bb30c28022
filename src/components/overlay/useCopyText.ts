import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { useToast } from "./useToast";

/** Returns a function that copies `text` and resolves to true on success. A toast reports either result. */
export function useCopyText(): (text: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return async (text) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast({ message: t(isCopied ? "common.copied" : "common.copyFailed") });
    return isCopied;
  };
}

import { setStringAsync } from "expo-clipboard";

import { useI18n } from "../../hooks/useI18n";
import { useToast } from "./useToast";

/** Returns a function that copies `text` and resolves to true on success. A toast reports either result. */
export function useCopyText(): (text: string) => Promise<boolean> {
  const { t } = useI18n();
  const { showToast } = useToast();
  return async (text) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast({ message: t(isCopied ? "common.copied" : "common.copyFailed") });
    return isCopied;
  };
}

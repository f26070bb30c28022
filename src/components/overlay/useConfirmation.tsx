import { useMemo } from "react";

import { useI18n } from "../../hooks/useI18n";
import { ConfirmationSheet, type ConfirmationOptions } from "./ConfirmationSheet";
import { useOverlay } from "./useOverlay";

interface ConfirmationActions {
  /** Resolves to true if the user confirms, and to false on Cancel or any dismissal. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
}

export function useConfirmation(): ConfirmationActions {
  const { openOverlay } = useOverlay();
  return useMemo(
    () => ({
      requestConfirmation: (options) =>
        new Promise((resolve) => openOverlay(<ConfirmationSheet {...options} onChoose={resolve} />)),
    }),
    [openOverlay],
  );
}

/** Returns a function that asks whether to discard unsaved edits. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useI18n();
  const { requestConfirmation } = useConfirmation();
  return () =>
    requestConfirmation({
      title: t("overlay.discard.title"),
      message: t("overlay.discard.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("overlay.discard.cancel"),
      tone: "danger",
    });
}

import type { ReactElement } from "react";

import { useI18n } from "../../hooks/useI18n";
import { AppText } from "../ui/AppText";
import { SheetLayout } from "./SheetLayout";
import { useCloseOverlay } from "./useOverlay";

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  tone?: "primary" | "danger";
  cancelLabel?: string;
}

interface ConfirmationSheetProps extends ConfirmationOptions {
  onChoose: (isConfirmed: boolean) => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  tone,
  cancelLabel,
  onChoose,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useI18n();
  const closeOverlay = useCloseOverlay();

  function submitConfirmation(): void {
    closeOverlay();
    onChoose(true);
  }

  return (
    <SheetLayout
      title={title}
      primaryAction={{ label: confirmLabel, tone, onPress: submitConfirmation }}
      cancelLabel={cancelLabel ?? t("common.cancel")}
      onCancel={() => onChoose(false)}
    >
      {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
    </SheetLayout>
  );
}

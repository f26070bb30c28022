import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { SheetLayout } from "./SheetLayout";
import { useCloseOverlay } from "./useOverlay";

export type ConfirmationChoice = "confirm" | "alternative" | "cancel";

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  tone?: "primary" | "danger";
  cancelLabel?: string;
  /** A third choice, between confirming and canceling. */
  alternative?: { label: string; tone?: "danger" };
}

interface ConfirmationSheetProps extends ConfirmationOptions {
  onChoose: (choice: ConfirmationChoice) => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  tone,
  cancelLabel,
  alternative,
  onChoose,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const closeOverlay = useCloseOverlay();

  function submitChoice(choice: ConfirmationChoice): void {
    closeOverlay();
    onChoose(choice);
  }

  return (
    <SheetLayout
      title={title}
      primaryAction={{ label: confirmLabel, tone, onPress: () => submitChoice("confirm") }}
      footer={
        alternative && (
          <Button
            label={alternative.label}
            variant={alternative.tone ?? "secondary"}
            onPress={() => submitChoice("alternative")}
          />
        )
      }
      cancelLabel={cancelLabel ?? t("common.cancel")}
      onCancel={() => onChoose("cancel")}
    >
      {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
    </SheetLayout>
  );
}

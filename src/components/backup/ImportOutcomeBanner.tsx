import type { ReactElement } from "react";

import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { Banner } from "../ui/Banner";
import { formatImportError, type ImportError } from "./importErrors";

export type ImportOutcome =
  | { kind: "refused"; error: ImportError }
  | { kind: "unchanged" }
  | { kind: "imported"; addedCount: number; updatedCount: number; isSaved: boolean };

export function ImportOutcomeBanner({ outcome }: { outcome: ImportOutcome }): ReactElement {
  const { t } = useI18n();
  const hasSaveFailed = useAppSelector((state) => state.persistence.hasSaveFailed);

  if (outcome.kind === "refused") {
    return (
      <Banner tone="danger" title={t("backup.import.refusedTitle")} message={formatImportError(t, outcome.error)} />
    );
  }
  if (outcome.kind === "unchanged") {
    return <Banner title={t("backup.import.unchangedTitle")} message={t("backup.import.unchangedMessage")} />;
  }
  const { addedCount, updatedCount, isSaved } = outcome;
  // The store retries a failed write, and clears `hasSaveFailed` when one succeeds.
  if (!isSaved && hasSaveFailed) {
    return (
      <Banner tone="warning" title={t("backup.import.notSavedTitle")} message={t("backup.import.notSavedMessage")} />
    );
  }
  const message = t("backup.import.doneMessage", { addedCount, updatedCount });
  return <Banner tone="success" title={t("backup.import.doneTitle")} message={message} />;
}

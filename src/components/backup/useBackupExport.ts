import { type BackupError, findBackupError } from "../../core/backupFormat";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { saveTextFile } from "../../platform/files";
import { createBackupFile } from "../../state/backupThunks";
import { useConfirmation } from "../overlay/useConfirmation";
import { useToast } from "../overlay/useToast";
import { formatImportError } from "./importErrors";

/** Returns a function that shares or downloads a backup. It reports a failure itself and never rejects. */
export function useBackupExport(): () => Promise<void> {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useConfirmation();
  const { showToast } = useToast();

  function confirmExport(importError: BackupError): Promise<boolean> {
    return requestConfirmation({
      title: t("backup.export.notImportableTitle"),
      message: t("backup.export.notImportableMessage", { cause: formatImportError(t, importError) }),
      confirmLabel: t("backup.export.exportAnyway"),
    });
  }

  return async function exportBackup() {
    try {
      const file = dispatch(createBackupFile());
      const importError = await findBackupError(file.text);
      if (importError === null || (await confirmExport(importError))) {
        await saveTextFile({ ...file, mimeType: "application/json" });
      }
    } catch {
      showToast({ message: t("backup.export.failed") });
    }
  };
}

import type { TFunction } from "i18next";

import { type BackupError, MAX_BACKUP_MEGABYTES } from "../../core/backupFormat";
import type { ImportPullError } from "../../state/backupThunks";

export type ImportError = BackupError | ImportPullError | { kind: "unreadable" };

export function formatImportError(t: TFunction, error: ImportError): string {
  switch (error.kind) {
    case "tooLarge":
      return t("backup.error.tooLarge", { maxMegabytes: MAX_BACKUP_MEGABYTES });
    case "invalidField":
      return t("backup.error.invalidField", error);
    case "invalidRecord":
      return t("backup.error.invalidRecord", error);
    case "duplicateId":
      return t("backup.error.duplicateId", error);
    default:
      return t(`backup.error.${error.kind}`);
  }
}

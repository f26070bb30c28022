import { type Backup, MAX_BACKUP_BYTE_COUNT, parseBackup } from "../../core/backupFormat";
import { pickFile } from "../../platform/files";
import type { ImportError } from "./importErrors";

type PickBackupResult = { ok: true; backup: Backup } | { ok: false; error: ImportError };

/** Opens the file picker and validates the chosen file. Resolves with null if the user cancels. */
export async function pickBackup(): Promise<PickBackupResult | null> {
  try {
    const file = await pickFile();
    if (!file) {
      return null;
    }
    if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
      return { ok: false, error: { kind: "tooLarge" } };
    }
    return parseBackup(await file.readBytes());
  } catch {
    return { ok: false, error: { kind: "unreadable" } };
  }
}

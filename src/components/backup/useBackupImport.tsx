import { useNavigation } from "expo-router";
import { useState } from "react";

import type { Backup } from "../../core/backupFormat";
import { useAppDispatch } from "../../hooks/useAppStore";
import { importBackup, previewBackupImport } from "../../state/backupThunks";
import { useOverlay } from "../overlay/useOverlay";
import type { ImportOutcome } from "./ImportOutcomeBanner";
import { ImportPreviewSheet } from "./ImportPreviewSheet";
import { pickBackup } from "./pickBackup";

interface BackupImport {
  isBusy: boolean;
  /** The outcome of the last attempt. Null if it was canceled or has not ended. */
  outcome: ImportOutcome | null;
  /** Opens the file picker, and then the preview of a valid file. */
  startImport: () => void;
}

export function useBackupImport(): BackupImport {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { openOverlay } = useOverlay();
  const [isBusy, setIsBusy] = useState(false);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  function runStep(step: () => Promise<ImportOutcome | null>): void {
    setOutcome(null);
    setIsBusy(true);
    void step()
      .then(setOutcome)
      .finally(() => setIsBusy(false));
  }

  async function commitImport(backup: Backup): Promise<ImportOutcome> {
    const { plan, isSaved } = await dispatch(importBackup(backup));
    return {
      kind: "imported",
      addedCount: plan.addedEntries.length,
      updatedCount: plan.updatedEntries.length,
      isSaved,
    };
  }

  async function openPreview(): Promise<ImportOutcome | null> {
    const picked = await pickBackup();
    if (!picked?.ok) {
      return picked && { kind: "refused", error: picked.error };
    }
    const { backup } = picked;
    const preview = await dispatch(previewBackupImport(backup));
    if (!preview.ok) {
      return { kind: "refused", error: preview.error };
    }
    if (preview.plan.unchangedCount === backup.records.length) {
      return { kind: "unchanged" };
    }
    // The user can leave the screen during the full pull.
    if (navigation.isFocused()) {
      const handleConfirm = (): void => runStep(() => commitImport(backup));
      openOverlay(<ImportPreviewSheet exportedAt={backup.exportedAt} plan={preview.plan} onConfirm={handleConfirm} />);
    }
    return null;
  }

  return { isBusy, outcome, startImport: () => runStep(openPreview) };
}

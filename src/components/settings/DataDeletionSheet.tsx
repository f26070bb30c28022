import Download from "lucide-react-native/icons/download";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isConfirmationWord } from "../../core/deletionConfirmation";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { deleteAllData } from "../../state/dataDeletionThunks";
import { selectSyncStatus, type SyncStatus } from "../../state/sync/syncSelectors";
import { useBackupExport } from "../backup/useBackupExport";
import { SheetLayout } from "../overlay/SheetLayout";
import { useCloseOverlay } from "../overlay/useOverlay";
import { useToast } from "../overlay/useToast";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { TextField } from "../ui/TextField";

const SCOPE_KEY_BY_SYNC_STATUS = {
  accountSwitchPending: "signedOut",
  signedOut: "signedOut",
  sessionExpired: "signedOut",
  switchedOff: "switchedOff",
  offline: "offline",
  retrying: "offline",
  syncing: "online",
  rejected: "online",
  synced: "online",
} as const satisfies Record<SyncStatus, string>;

/** States which devices the deletion reaches, and when. */
function useScopeMessage(): string {
  const { t } = useTranslation();
  const username = useAppSelector((state) => state.sync.account?.username);
  const syncStatus = useAppSelector(selectSyncStatus);
  return username === undefined
    ? t("settings.deleteAll.scope.noAccount")
    : t(`settings.deleteAll.scope.${SCOPE_KEY_BY_SYNC_STATUS[syncStatus]}`, { username });
}

export function DataDeletionSheet(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeOverlay = useCloseOverlay();
  const { showToast } = useToast();
  const exportBackup = useBackupExport();
  const scopeMessage = useScopeMessage();
  const [typedText, setTypedText] = useState("");
  const [isDeleting, setIsDeleting] = useState(false);
  const isConfirmed = isConfirmationWord(typedText);

  async function submitDeletion(): Promise<void> {
    if (!isConfirmed || isDeleting) {
      return;
    }
    setIsDeleting(true);
    await dispatch(deleteAllData()).finally(closeOverlay);
    showToast({ message: t("settings.deleteAll.done") });
  }

  // A started deletion cannot be canceled, and would include a record added during its pull, so the sheet stays open.
  return (
    <SheetLayout
      title={t("settings.deleteAll.title")}
      footer={
        <Button
          label={t("settings.deleteAll.confirm")}
          variant="danger"
          disabled={!isConfirmed}
          isBusy={isDeleting}
          onPress={() => void submitDeletion()}
        />
      }
      cancelLabel={isDeleting ? undefined : t("common.cancel")}
      confirmDismissal={isDeleting ? () => Promise.resolve(false) : undefined}
    >
      <AppText color="secondaryText">{t("settings.deleteAll.message")}</AppText>
      <AppText color="secondaryText">{scopeMessage}</AppText>
      <Button
        icon={Download}
        label={t("settings.deleteAll.exportFirst")}
        variant="secondary"
        disabled={isDeleting}
        onPress={() => void exportBackup()}
      />
      <TextField
        label={t("settings.deleteAll.fieldLabel")}
        value={typedText}
        onChangeText={setTypedText}
        onSubmit={() => void submitDeletion()}
        readOnly={isDeleting}
        autoCapitalize="characters"
        spellCheck={false}
        returnKeyType="done"
      />
    </SheetLayout>
  );
}

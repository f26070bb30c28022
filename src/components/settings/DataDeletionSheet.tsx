import FileUp from "lucide-react-native/icons/file-up";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { isConfirmationWord } from "../../core/deletionConfirmation";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { deleteTemporaryFiles } from "../../platform/files";
import { useKeyboardHeight } from "../../platform/softKeyboard";
import { deleteAllData } from "../../state/dataDeletionThunks";
import { selectSyncStatus, type SyncStatus } from "../../state/sync/syncSelectors";
import { SPACING } from "../../theme/metrics";
import { useBackupExport } from "../backup/useBackupExport";
import { SheetLayout } from "../overlay/SheetLayout";
import { useCloseOverlay } from "../overlay/useOverlay";
import { useToast } from "../overlay/useToast";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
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
  const { t } = useI18n();
  const username = useAppSelector((state) => state.sync.account?.username);
  const syncStatus = useAppSelector(selectSyncStatus);
  return username === undefined
    ? t("settings.deleteAll.scope.noAccount")
    : t(`settings.deleteAll.scope.${SCOPE_KEY_BY_SYNC_STATUS[syncStatus]}`, { username });
}

export function DataDeletionSheet(): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const closeOverlay = useCloseOverlay();
  const { showToast } = useToast();
  const exportBackup = useBackupExport();
  const scopeMessage = useScopeMessage();
  const [typedText, setTypedText] = useState("");
  const [isDeleting, setIsDeleting] = useState(false);
  // On a small phone, the full content would move the field behind the keyboard.
  const isKeyboardHidden = useKeyboardHeight() === 0;
  const isConfirmed = isConfirmationWord(typedText);

  async function submitDeletion(): Promise<void> {
    if (!isConfirmed || isDeleting) {
      return;
    }
    setIsDeleting(true);
    await dispatch(deleteAllData()).finally(closeOverlay);
    deleteTemporaryFiles();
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
      cancelLabel={t("common.cancel")}
      isDismissible={!isDeleting}
    >
      {isKeyboardHidden && <AppText color="secondaryText">{t("settings.deleteAll.message")}</AppText>}
      <AppText>{scopeMessage}</AppText>
      {isKeyboardHidden && (
        <Chip
          icon={FileUp}
          label={t("settings.deleteAll.exportFirst")}
          color="text"
          disabled={isDeleting}
          onPress={() => void exportBackup()}
        />
      )}
      <TextField
        label={t("settings.deleteAll.fieldLabel")}
        value={typedText}
        onChangeText={setTypedText}
        onSubmit={() => void submitDeletion()}
        readOnly={isDeleting}
        autoCapitalize="characters"
        spellCheck={false}
        returnKeyType="done"
        style={styles.field}
      />
    </SheetLayout>
  );
}

const styles = StyleSheet.create({ field: { marginTop: SPACING.sm } });

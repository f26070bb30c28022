import type { TFunction } from "i18next";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudSync from "lucide-react-native/icons/cloud-sync";
import FileDiff from "lucide-react-native/icons/file-diff";
import LogIn from "lucide-react-native/icons/log-in";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import User from "lucide-react-native/icons/user";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectRejectedChanges } from "../../state/sync/queueSelectors";
import type { SyncFailure } from "../../state/sync/syncActivitySlice";
import { selectAccount, selectIsSyncEnabled, selectSyncStatus, type SyncStatus } from "../../state/sync/syncSelectors";
import { setSyncEnabled } from "../../state/sync/syncThunks";
import { GroupedList } from "../ui/GroupedList";
import { GroupedRow, SwitchRow } from "../ui/GroupedRow";
import { useManualSync } from "./useManualSync";
import { useSyncStatusText } from "./useSyncStatusText";

function describeFailure(t: TFunction, { kind }: SyncFailure): string {
  return t(`sync.failure.${kind === "apiError" || kind === "unauthorized" ? "serverError" : kind}`);
}

function describeNextStep(t: TFunction, status: SyncStatus, failure: SyncFailure | null): string | undefined {
  switch (status) {
    case "syncing":
    case "synced":
    case "rejected":
      return undefined;
    case "retrying":
      return failure ? describeFailure(t, failure) : undefined;
    default:
      return t(`sync.nextStep.${status}`);
  }
}

export function SyncSettingsGroup(): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { openScreen } = useAppNavigation();
  const startManualSync = useManualSync();
  const { fullText } = useSyncStatusText();
  const status = useAppSelector(selectSyncStatus);
  const failure = useAppSelector((state) => state.syncActivity.failure);
  const isSignedIn = useAppSelector((state) => selectAccount(state) !== null);
  const isSyncEnabled = useAppSelector(selectIsSyncEnabled);
  const isSwitchOn = useAppSelector((state) => state.settings.syncEnabled);
  const rejectedCount = useAppSelector((state) => selectRejectedChanges(state).length);
  const conflictCopyCount = useAppSelector((state) => state.conflictCopies.length);
  const openSignIn = (): void => openScreen("/account/sign-in");
  const openAccountSwitch = (): void => openScreen("/account/switch");

  function handleSwitchChange(isOn: boolean): void {
    if (isSignedIn || !isOn) {
      dispatch(setSyncEnabled(isOn));
    } else if (status === "accountSwitchPending") {
      openAccountSwitch();
    } else {
      openSignIn();
    }
  }

  return (
    <GroupedList label={t("sync.title")} caption={describeNextStep(t, status, failure)}>
      <SwitchRow
        icon={RefreshCw}
        label={t("sync.title")}
        caption={isSyncEnabled ? fullText : t("sync.status.unavailable")}
        value={isSwitchOn}
        onChange={handleSwitchChange}
      />
      {isSyncEnabled && (
        <GroupedRow icon={CloudSync} label={t("sync.syncNow")} trailing={null} onPress={() => void startManualSync()} />
      )}
      {isSignedIn && (
        <GroupedRow
          icon={User}
          label={t("account.title")}
          value={t("account.signedIn")}
          onPress={() => openScreen("/settings/account")}
        />
      )}
      {status === "signedOut" && <GroupedRow icon={LogIn} label={t("account.signIn.title")} onPress={openSignIn} />}
      {status === "signedOut" && (
        <GroupedRow icon={UserPlus} label={t("account.create.title")} onPress={() => openScreen("/account/create")} />
      )}
      {status === "sessionExpired" && <GroupedRow icon={LogIn} label={t("sync.signInAgain")} onPress={openSignIn} />}
      {status === "accountSwitchPending" && (
        <GroupedRow icon={ArrowLeftRight} label={t("sync.finishSwitch")} onPress={openAccountSwitch} />
      )}
      {rejectedCount > 0 && (
        <GroupedRow
          icon={CloudAlert}
          label={t("sync.rejected.title")}
          value={String(rejectedCount)}
          onPress={() => openScreen("/settings/rejected-changes")}
        />
      )}
      {conflictCopyCount > 0 && (
        <GroupedRow
          icon={FileDiff}
          label={t("sync.replacedText.title")}
          value={String(conflictCopyCount)}
          onPress={() => openScreen("/settings/replaced-text")}
        />
      )}
    </GroupedList>
  );
}

import { Redirect } from "expo-router";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useState, type ReactElement } from "react";

import type { Account } from "../../core/syncState";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectPendingCount } from "../../state/sync/queueSelectors";
import { confirmAccountSwitch, signOut } from "../../state/sync/sessionThunks";
import { ModalScreen } from "../overlay/ModalScreen";
import { useConfirmation } from "../overlay/useConfirmation";
import { useModalScreen } from "../overlay/useModalScreen";
import { useToast } from "../overlay/useToast";
import { AppText } from "../ui/AppText";
import { GroupedList } from "../ui/GroupedList";
import { GroupedRow } from "../ui/GroupedRow";
import { formatServerName } from "./serverName";

function AccountSwitchChoice({ account, pendingAccount }: { account: Account; pendingAccount: Account }): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { closeScreen } = useModalScreen();
  const { showToast } = useToast();
  const { requestConfirmation } = useConfirmation();
  const pendingCount = useAppSelector(selectPendingCount);
  const [isSaving, setIsSaving] = useState(false);

  function formatAccountName({ username, serverUrl }: Account): string {
    const isSameServer = account.serverUrl === pendingAccount.serverUrl;
    return isSameServer
      ? username
      : t("account.switch.nameWithServer", { username, server: formatServerName(serverUrl) });
  }
  const names = { previous: formatAccountName(account), next: formatAccountName(pendingAccount) };

  async function applyChoice(choice: "add" | "replace"): Promise<void> {
    setIsSaving(true);
    const isSwitched = await dispatch(confirmAccountSwitch(choice));
    showToast({ message: t(isSwitched ? "account.signIn.done" : "account.switch.failed") });
    if (isSwitched) {
      closeScreen();
    } else {
      setIsSaving(false);
    }
  }

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("account.switch.replaceTitle"),
      message:
        pendingCount > 0
          ? t("account.switch.replaceMessageWithPending", { ...names, count: pendingCount })
          : t("account.switch.replaceMessage", names),
      confirmLabel: t("account.switch.replaceConfirm"),
      tone: "danger",
    });
    if (isConfirmed) {
      await applyChoice("replace");
    }
  }

  function cancelSwitch(): void {
    void dispatch(signOut());
    closeScreen();
  }

  return (
    <ModalScreen title={t("account.switch.title")} onCancel={cancelSwitch}>
      <AppText variant="heading" headingLevel={2}>
        {t("account.switch.heading")}
      </AppText>
      <AppText color="secondaryText">{t("account.switch.intro", names)}</AppText>
      <GroupedList>
        <GroupedRow
          icon={CloudUpload}
          label={t("account.switch.add")}
          caption={t("account.switch.addCaption", names)}
          trailing={null}
          disabled={isSaving}
          onPress={() => void applyChoice("add")}
        />
        <GroupedRow
          isDanger
          icon={CloudDownload}
          label={t("account.switch.replace")}
          caption={t("account.switch.replaceCaption", names)}
          disabled={isSaving}
          onPress={() => void confirmReplacement()}
        />
      </GroupedList>
    </ModalScreen>
  );
}

/** Cancel signs out. Any other dismissal leaves the switch pending, and the tabs and Settings offer it again. */
export function AccountSwitchScreen(): ReactElement {
  // The state at mount, so that the content stays while the screen closes.
  const [{ account, pendingAccount }] = useState(useAppSelector((state) => state.sync));
  if (!account || !pendingAccount) {
    return <Redirect href="/settings" />;
  }
  return <AccountSwitchChoice account={account} pendingAccount={pendingAccount} />;
}

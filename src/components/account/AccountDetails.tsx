import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Server from "lucide-react-native/icons/server";
import Trash from "lucide-react-native/icons/trash";
import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Account } from "../../core/syncState";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectPendingCount } from "../../state/sync/queueSelectors";
import { signOut } from "../../state/sync/sessionThunks";
import { SPACING } from "../../theme/metrics";
import { useConfirmation } from "../overlay/useConfirmation";
import { useToast } from "../overlay/useToast";
import { GroupedList } from "../ui/GroupedList";
import { GroupedRow } from "../ui/GroupedRow";
import { formatServerName } from "./serverName";

export function AccountDetails({ account: { username, serverUrl } }: { account: Account }): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { openScreen, goBack } = useAppNavigation();
  const { requestConfirmation } = useConfirmation();
  const { showToast } = useToast();
  const pendingCount = useAppSelector(selectPendingCount);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("account.signOut.title", { username }),
      message:
        pendingCount > 0
          ? t("account.signOut.messageWithPending", { count: pendingCount })
          : t("account.signOut.message"),
      confirmLabel: t("account.signOut.label"),
    });
    if (isConfirmed) {
      void dispatch(signOut());
      showToast({ message: t("account.signOut.done") });
      goBack();
    }
  }

  return (
    <View style={styles.groups}>
      <GroupedList caption={t("account.storedData")}>
        <GroupedRow icon={User} label={t("account.field.username")} value={username} />
        <GroupedRow icon={Server} label={t("account.server")} value={formatServerName(serverUrl)} />
      </GroupedList>
      <GroupedList>
        <GroupedRow
          icon={KeyRound}
          label={t("account.changePassword.title")}
          onPress={() => openScreen("/account/change-password")}
        />
        <GroupedRow
          icon={ArrowLeftRight}
          label={t("account.switch.title")}
          onPress={() => openScreen("/account/sign-in")}
        />
        <GroupedRow
          icon={LogOut}
          label={t("account.signOut.label")}
          trailing={null}
          onPress={() => void confirmSignOut()}
        />
      </GroupedList>
      <GroupedList>
        <GroupedRow
          isDanger
          icon={Trash}
          label={t("account.delete.title")}
          onPress={() => openScreen("/account/delete")}
        />
      </GroupedList>
    </View>
  );
}

const styles = StyleSheet.create({ groups: { gap: SPACING.xxl } });

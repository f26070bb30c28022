import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectAccount } from "../../state/sync/syncSelectors";
import { SubScreen } from "../shell/SubScreen";
import { EmptyState } from "../ui/EmptyState";
import { AccountDetails } from "./AccountDetails";

export function AccountScreen(): ReactElement {
  const { t } = useI18n();
  const { openScreen } = useAppNavigation();
  const account = useAppSelector(selectAccount);

  return (
    <SubScreen title={t("account.title")}>
      {account ? (
        <AccountDetails account={account} />
      ) : (
        <EmptyState
          icon={User}
          title={t("account.signedOutTitle")}
          message={t("sync.nextStep.signedOut")}
          action={{ label: t("account.signIn.title"), onPress: () => openScreen("/account/sign-in") }}
        />
      )}
    </SubScreen>
  );
}

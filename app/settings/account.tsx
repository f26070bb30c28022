import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountDetails } from "../../src/components/account/AccountDetails";
import { SubScreen } from "../../src/components/shell/SubScreen";
import { EmptyState } from "../../src/components/ui/EmptyState";
import { useAppNavigation } from "../../src/hooks/useAppNavigation";
import { useAppSelector } from "../../src/hooks/useAppStore";
import { selectAccount } from "../../src/state/sync/syncSelectors";

export default function AccountRoute(): ReactElement {
  const { t } = useTranslation();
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

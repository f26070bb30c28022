import type { ReactElement } from "react";

import { useAppDispatch } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { changePassword, type AccountResult } from "../../state/sync/accountThunks";
import { useToast } from "../overlay/useToast";
import { useAccountForm, type AccountFormValues } from "./accountForm";
import { AccountFormScreen } from "./AccountFormScreen";

export function ChangePasswordForm({ username }: { username: string }): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const form = useAccountForm({ username });

  async function sendRequest({ password, newPassword }: AccountFormValues): Promise<AccountResult> {
    const result = await dispatch(changePassword({ currentPassword: password, newPassword }));
    if (result.ok) {
      showToast({ message: t("account.changePassword.done") });
    }
    return result;
  }

  return (
    <AccountFormScreen
      title={t("account.changePassword.title")}
      intro={t("account.changePassword.intro")}
      form={form}
      fields={[
        { name: "username", readOnly: true },
        { name: "password", label: t("account.field.currentPassword") },
        { name: "newPassword" },
      ]}
      sendRequest={sendRequest}
    />
  );
}

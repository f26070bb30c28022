import type { ReactElement } from "react";

import { useAppDispatch } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { deleteAccount, type AccountResult } from "../../state/sync/accountThunks";
import { useToast } from "../overlay/useToast";
import { useAccountForm, type AccountFormValues } from "./accountForm";
import { AccountFormScreen } from "./AccountFormScreen";

export function DeleteAccountForm({ username }: { username: string }): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const form = useAccountForm({ username });

  async function sendRequest({ password }: AccountFormValues): Promise<AccountResult> {
    const result = await dispatch(deleteAccount({ password }));
    if (result.ok) {
      showToast({ message: t("account.delete.done") });
    }
    return result;
  }

  return (
    <AccountFormScreen
      title={t("account.delete.title")}
      intro={t("account.delete.intro")}
      form={form}
      fields={[{ name: "username", readOnly: true }, { name: "password" }]}
      submitVariant="danger"
      sendRequest={sendRequest}
      successHref="/settings"
    />
  );
}

import type { TFunction } from "i18next";
import Server from "lucide-react-native/icons/server";
import { useState, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { USERNAME_LIMITS } from "../../core/accountProtocol";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import type { RootState } from "../../state/rootState";
import type { AccountResult } from "../../state/sync/accountThunks";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Chip } from "../ui/Chip";
import { GroupedList } from "../ui/GroupedList";
import { GroupedRow } from "../ui/GroupedRow";
import type { AccountFieldOptions } from "./AccountField";
import { useAccountForm, type AccountFormValues } from "./accountForm";
import { AccountFormScreen } from "./AccountFormScreen";
import { formatServerName } from "./serverName";

/** The desktop app's content security policy allows requests to its own server only. */
const CAN_CHANGE_SERVER = Platform.OS !== "web";

export type SignInMode = "signIn" | "create" | "resetPassword";

interface SignInFormProps {
  initialMode: SignInMode;
  sendRequest: (mode: SignInMode, values: AccountFormValues) => Promise<AccountResult>;
}

/** The last account's server has precedence, so that its password is not sent to the default server by mistake. */
function selectInitialServerUrl({ sync, defaultServerUrl }: RootState): string {
  return (CAN_CHANGE_SERVER ? sync.account?.serverUrl : undefined) ?? defaultServerUrl ?? "";
}

function selectInitialUsername({ sync }: RootState): string {
  return sync.account && sync.sessionStatus === "expired" ? sync.account.username : "";
}

function getCredentialFields(t: TFunction, mode: SignInMode): AccountFieldOptions[] {
  switch (mode) {
    case "signIn":
      return [{ name: "username" }, { name: "password" }];
    case "create":
      return [
        { name: "username", hint: t("account.hint.username", USERNAME_LIMITS) },
        { name: "newPassword", label: t("account.field.password") },
      ];
    case "resetPassword":
      return [{ name: "username" }, { name: "recoveryCode" }, { name: "newPassword" }];
  }
}

/** The three ways to start a session. They share one form state, so changing the mode keeps the typed text. */
export function SignInForm({ initialMode, sendRequest }: SignInFormProps): ReactElement {
  const { t } = useI18n();
  const serverAddress = useAppSelector(selectInitialServerUrl);
  const form = useAccountForm({ serverAddress, username: useAppSelector(selectInitialUsername) });
  const [mode, setMode] = useState(initialMode);
  const [hasServerField, setHasServerField] = useState(serverAddress === "");
  const credentialFields = getCredentialFields(t, mode);
  const { isSubmitting } = form.formState;

  function renderModeLink(label: string, nextMode: SignInMode): ReactElement {
    function changeMode(): void {
      form.reset(undefined, { keepValues: true, keepDirty: true });
      setMode(nextMode);
    }
    return <Chip label={label} variant="plain" color="accentText" disabled={isSubmitting} onPress={changeMode} />;
  }

  return (
    <AccountFormScreen
      title={t(`account.${mode}.title`)}
      intro={t(`account.${mode}.intro`)}
      form={form}
      fields={
        hasServerField
          ? [{ name: "serverAddress", hint: t("account.hint.serverAddress") }, ...credentialFields]
          : credentialFields
      }
      sendRequest={(values) => sendRequest(mode, values)}
    >
      <View style={styles.links}>
        {mode === "signIn" && renderModeLink(t("account.resetPassword.link"), "resetPassword")}
        {mode === "signIn" && renderModeLink(t("account.create.title"), "create")}
        {mode === "create" && renderModeLink(t("account.signIn.link"), "signIn")}
        {mode === "resetPassword" && renderModeLink(t("account.resetPassword.backLink"), "signIn")}
      </View>
      {CAN_CHANGE_SERVER && !hasServerField && (
        <GroupedList>
          <GroupedRow
            icon={Server}
            label={t("account.server")}
            value={formatServerName(serverAddress)}
            accessibilityHint={t("account.changeServerHint")}
            onPress={() => setHasServerField(true)}
          />
        </GroupedList>
      )}
      {mode !== "resetPassword" && (
        <AppText variant="caption" color="mutedText">
          {t("account.storedData")}
        </AppText>
      )}
    </AccountFormScreen>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding of the links, which aligns their text with the fields.
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", margin: -SPACING.md },
});

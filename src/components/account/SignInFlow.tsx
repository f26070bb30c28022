import { useState, type ReactElement } from "react";

import { useAppDispatch } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import type { AppThunk } from "../../state/rootState";
import type { AccountResult } from "../../state/sync/accountThunks";
import {
  createAccount,
  resetPassword,
  signIn,
  type RecoveryCodeResult,
  type SignInResult,
} from "../../state/sync/signInThunks";
import { useModalScreen } from "../overlay/useModalScreen";
import { useToast } from "../overlay/useToast";
import type { AccountFormValues } from "./accountForm";
import { AccountSwitchScreen } from "./AccountSwitchScreen";
import { RecoveryCodeScreen } from "./RecoveryCodeScreen";
import { SignInForm, type SignInMode } from "./SignInForm";

type FlowStep =
  | { name: "form" }
  | { name: "recoveryCode"; recoveryCode: string; isReplacement: boolean; isAccountSwitchPending: boolean }
  | { name: "accountSwitch" };

function createSessionThunk(
  mode: SignInMode,
  { serverAddress, username, password, newPassword, recoveryCode }: AccountFormValues,
): AppThunk<Promise<SignInResult | RecoveryCodeResult>> {
  switch (mode) {
    case "signIn":
      return signIn({ serverAddress, username, password });
    case "create":
      return createAccount({ serverAddress, username, password: newPassword });
    case "resetPassword":
      return resetPassword({ serverAddress, username, recoveryCode, newPassword });
  }
}

/** The steps share one route, so the recovery code is only in this component's state: never in a URL or the store. */
export function SignInFlow({ initialMode }: { initialMode: SignInMode }): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { closeScreen } = useModalScreen();
  const [step, setStep] = useState<FlowStep>({ name: "form" });

  async function requestSession(mode: SignInMode, values: AccountFormValues): Promise<AccountResult> {
    const result = await dispatch(createSessionThunk(mode, values));
    if (!result.ok) {
      return result;
    }
    if ("recoveryCode" in result) {
      setStep({ ...result, name: "recoveryCode", isReplacement: mode === "resetPassword" });
    } else if (result.isAccountSwitchPending) {
      setStep({ name: "accountSwitch" });
    } else {
      showToast({ message: t("account.signIn.done") });
    }
    return result;
  }

  switch (step.name) {
    case "form":
      return <SignInForm initialMode={initialMode} sendRequest={requestSession} />;
    case "recoveryCode":
      return (
        <RecoveryCodeScreen
          recoveryCode={step.recoveryCode}
          isReplacement={step.isReplacement}
          onDone={step.isAccountSwitchPending ? () => setStep({ name: "accountSwitch" }) : closeScreen}
        />
      );
    case "accountSwitch":
      return <AccountSwitchScreen />;
  }
}

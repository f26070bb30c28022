import type { ReactElement } from "react";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { createExample } from "../../state/exampleThunks";
import { Button } from "../ui/Button";
import { Guide } from "./Guide";
import { useOnboardingNavigation } from "./useOnboardingNavigation";

export function FirstLaunchGuide(): ReactElement {
  const { t, language } = useI18n();
  const dispatch = useAppDispatch();
  const { openScreen } = useAppNavigation();
  const { finishOnboarding } = useOnboardingNavigation();

  function startWithExample(): void {
    dispatch(createExample(language));
    finishOnboarding();
  }

  const signInButton = (
    <Button
      label={t("account.signIn.title")}
      variant="plain"
      size="compact"
      onPress={() => openScreen("/account/sign-in")}
    />
  );

  return (
    <Guide headerAction={signInButton}>
      <Button label={t("onboarding.tryExample")} onPress={startWithExample} />
      <Button label={t("onboarding.startEmpty")} variant="secondary" onPress={finishOnboarding} />
    </Guide>
  );
}

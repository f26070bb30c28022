import { useIsFocused } from "expo-router";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectHasExample } from "../../state/exampleSelectors";
import { createExample } from "../../state/exampleThunks";
import { useDialogKeys } from "../overlay/useDialogKeys";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Guide } from "./Guide";

/** Has "Done" in place of "Start empty", which would read as deleting the user's data. */
export function ReplayedGuide(): ReactElement {
  const { t, language } = useI18n();
  const dispatch = useAppDispatch();
  const hasExample = useAppSelector(selectHasExample);
  const { goBack, openTab } = useAppNavigation();
  useDialogKeys({ isEnabled: useIsFocused(), onDismiss: goBack });

  function openExample(): void {
    dispatch(createExample(language));
    openTab("go");
  }

  return (
    <Guide headerAction={<IconButton icon={X} label={t("common.close")} onPress={goBack} />}>
      {!hasExample && <Button label={t("onboarding.tryExample")} onPress={openExample} />}
      <Button label={t("common.done")} variant={hasExample ? "primary" : "secondary"} onPress={goBack} />
    </Guide>
  );
}

import CaseUpper from "lucide-react-native/icons/case-upper";
import Keyboard from "lucide-react-native/icons/keyboard";
import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { getKeyboardEnvironment } from "../../platform/keyboard";
import { settingsChanged } from "../../state/settingsSlice";
import { useOverlay } from "../overlay/useOverlay";
import { GroupedList } from "../ui/GroupedList";
import { GroupedRow, SwitchRow } from "../ui/GroupedRow";
import { ShortcutListSheet } from "./ShortcutListSheet";

export function KeyboardSettingsGroup(): ReactElement | null {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { openOverlay } = useOverlay();
  const areSingleKeysEnabled = useAppSelector((state) => state.settings.singleKeyShortcutsEnabled);
  if (!getKeyboardEnvironment().hasKeyboard) {
    return null;
  }
  return (
    <GroupedList label={t("desktop.keyboard")}>
      <GroupedRow
        icon={Keyboard}
        label={t("desktop.shortcutList")}
        onPress={() => openOverlay(<ShortcutListSheet />)}
      />
      <SwitchRow
        icon={CaseUpper}
        label={t("desktop.singleKeys.label")}
        caption={t("desktop.singleKeys.caption")}
        value={areSingleKeysEnabled}
        onChange={(singleKeyShortcutsEnabled) => dispatch(settingsChanged({ singleKeyShortcutsEnabled }))}
      />
    </GroupedList>
  );
}

import Calendar from "lucide-react-native/icons/calendar";
import Languages from "lucide-react-native/icons/languages";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactElement } from "react";

import { LANGUAGE_SETTINGS, THEME_SETTINGS } from "../../core/settings";
import { WEEK_START_DAYS } from "../../core/weeks";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useDateFormats } from "../../hooks/useDateFormats";
import { useI18n } from "../../hooks/useI18n";
import { settingsChanged } from "../../state/settingsSlice";
import { GroupedList } from "../ui/GroupedList";
import { ChoiceRow } from "./ChoiceRow";

export function GeneralSettingsGroup(): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const { formatWeekday } = useDateFormats();

  return (
    <GroupedList label={t("settings.general")}>
      <ChoiceRow
        icon={Languages}
        label={t("settings.language.label")}
        options={LANGUAGE_SETTINGS}
        value={settings.language}
        formatOption={(language) => t(`settings.language.${language}`)}
        onChange={(language) => dispatch(settingsChanged({ language }))}
      />
      <ChoiceRow
        icon={SunMoon}
        label={t("settings.theme.label")}
        options={THEME_SETTINGS}
        value={settings.theme}
        formatOption={(theme) => t(`settings.theme.${theme}`)}
        onChange={(theme) => dispatch(settingsChanged({ theme }))}
      />
      <ChoiceRow
        icon={Calendar}
        label={t("settings.weekStartDay")}
        options={WEEK_START_DAYS}
        value={settings.weekStartDay}
        formatOption={formatWeekday}
        onChange={(weekStartDay) => dispatch(settingsChanged({ weekStartDay }))}
      />
    </GroupedList>
  );
}

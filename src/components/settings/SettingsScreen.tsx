import Info from "lucide-react-native/icons/info";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useI18n } from "../../hooks/useI18n";
import { getAppVersion } from "../../platform/appVersion";
import { SPACING } from "../../theme/metrics";
import { KeyboardSettingsGroup } from "../keyboard/KeyboardSettingsGroup";
import { SubScreen } from "../shell/SubScreen";
import { SyncSettingsGroup } from "../sync/SyncSettingsGroup";
import { GroupedList } from "../ui/GroupedList";
import { GroupedRow } from "../ui/GroupedRow";
import { DataSettingsGroup } from "./DataSettingsGroup";
import { GeneralSettingsGroup } from "./GeneralSettingsGroup";

export function SettingsScreen(): ReactElement {
  const { t } = useI18n();
  const { openScreen } = useAppNavigation();

  return (
    <SubScreen title={t("navigation.settings")}>
      <View style={styles.groups}>
        <GeneralSettingsGroup />
        <SyncSettingsGroup />
        <DataSettingsGroup />
        <KeyboardSettingsGroup />
        <GroupedList label={t("settings.about")}>
          <GroupedRow
            icon={ShieldCheck}
            label={t("settings.privacy.title")}
            onPress={() => openScreen("/settings/privacy")}
          />
          <GroupedRow icon={Info} label={t("settings.version")} value={getAppVersion()} />
        </GroupedList>
      </View>
    </SubScreen>
  );
}

const styles = StyleSheet.create({ groups: { gap: SPACING.xxl } });

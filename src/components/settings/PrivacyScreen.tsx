import KeyRound from "lucide-react-native/icons/key-round";
import Server from "lucide-react-native/icons/server";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { useTheme } from "../../hooks/useTheme";
import { SPACING } from "../../theme/metrics";
import { TEXT_WRAP_STYLES } from "../../theme/textWrap";
import { SubScreen } from "../shell/SubScreen";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";

const TOPICS = [
  { name: "device", icon: Smartphone },
  { name: "server", icon: Server },
  { name: "encryption", icon: KeyRound },
  { name: "deletion", icon: Trash },
] as const;

/** The text contains no control, and Safari scrolls by keyboard only from a focused element. */
const ARTICLE_TAB_INDEX = Platform.OS === "web" ? 0 : undefined;

export function PrivacyScreen(): ReactElement {
  const { t } = useI18n();
  const { colors, isLargeText } = useTheme();

  return (
    <SubScreen title={t("settings.privacy.title")}>
      <View role="article" tabIndex={ARTICLE_TAB_INDEX} style={{ outlineColor: colors.accentText }}>
        <Card stripColor="accent" label={t("settings.privacy.summaryLabel")}>
          <AppText weight="medium" style={TEXT_WRAP_STYLES.filled}>
            {t("settings.privacy.summary")}
          </AppText>
        </Card>
        {TOPICS.map(({ name, icon }) => (
          <View key={name} style={styles.topic}>
            <View style={styles.heading}>
              {!isLargeText && <Icon icon={icon} size={20} color="accentText" alignWith="body" />}
              <AppText weight="semibold" headingLevel={2} style={styles.title}>
                {t(`settings.privacy.${name}.title`)}
              </AppText>
            </View>
            <AppText color="secondaryText" style={TEXT_WRAP_STYLES.filled}>
              {t(`settings.privacy.${name}.text`)}
            </AppText>
          </View>
        ))}
      </View>
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  topic: { gap: SPACING.sm, marginTop: SPACING.xxl },
  heading: { flexDirection: "row", gap: SPACING.sm },
  title: { flexShrink: 1 },
});

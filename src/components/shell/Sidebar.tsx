import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TAB_NAMES } from "../../hooks/routeMap";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { SPACING } from "../../theme/metrics";
import { useShortcutHints } from "../keyboard/useShortcutHints";
import { SyncBadge } from "../sync/SyncBadge";
import { AppText } from "../ui/AppText";
import type { ScreenName } from "./screenNames";
import { SidebarItem } from "./SidebarItem";
import { TAB_ICONS } from "./tabIcons";
import { useQuickAdd } from "./useQuickAdd";

interface SidebarProps {
  selectedName: ScreenName | undefined;
  /** True while a modal screen is open. */
  isCovered: boolean;
}

export function Sidebar({ selectedName, isCovered }: SidebarProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { openTab, openScreen } = useAppNavigation();
  const startQuickAdd = useQuickAdd();
  const hints = useShortcutHints();
  const getVariant = (name: ScreenName): "selected" | "plain" => (name === selectedName ? "selected" : "plain");
  const safeAreaPadding = { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left };

  return (
    <View
      role="navigation"
      aria-hidden={isCovered}
      aria-label={t("navigation.sections")}
      style={[styles.sidebar, safeAreaPadding]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <AppText variant="subheading">{t("common.appName")}</AppText>
          <AppText variant="caption" color="mutedText">
            {t("common.tagline")}
          </AppText>
        </View>
        <SidebarItem
          icon={Plus}
          label={t("navigation.new")}
          hint={hints.quickAdd}
          variant="primary"
          onPress={startQuickAdd}
        />
        {TAB_NAMES.map((tabName) => (
          <SidebarItem
            key={tabName}
            icon={TAB_ICONS[tabName]}
            label={t(`navigation.${tabName}`)}
            hint={hints[tabName]}
            variant={getVariant(tabName)}
            onPress={() => openTab(tabName)}
          />
        ))}
        <View style={styles.spacer} />
        <SidebarItem
          icon={Search}
          label={t("navigation.search")}
          hint={hints.search}
          variant={getVariant("search")}
          onPress={() => openScreen("/search")}
        />
        <SidebarItem
          icon={Settings}
          label={t("navigation.settings")}
          variant={getVariant("settings")}
          onPress={() => openScreen("/settings")}
        />
        <SyncBadge placement="sidebar" />
      </ScrollView>
      {/* Only on Android is a modal screen's backdrop limited to the stack beside the sidebar. */}
      {isCovered && Platform.OS === "android" && <View style={[StyleSheet.absoluteFill, styles.backdrop]} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, sidebarWidth }) => ({
  sidebar: { borderRightWidth: 1, borderRightColor: colors.separator, backgroundColor: colors.navigationBackground },
  scrollView: { width: sidebarWidth },
  content: { flexGrow: 1, gap: 2, padding: SPACING.md },
  brand: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  backdrop: { backgroundColor: colors.backdrop },
  spacer: { flexGrow: 1, minHeight: SPACING.lg },
}));

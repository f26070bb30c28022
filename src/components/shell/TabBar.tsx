import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { findTabName } from "../../hooks/routeMap";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { SPACING } from "../../theme/metrics";
import { createTheme } from "../../theme/theme";
import { useToastClearance } from "../overlay/useToast";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { PressableSurface } from "../ui/PressableSurface";
import { TAB_LIST_PROPS } from "../ui/tabListProps";
import { TAB_ICONS } from "./tabIcons";

/** The largest scale at which インボックス fits a quarter of a 320 pt window. */
const MAX_SCALE = 1.1;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { openTab } = useAppNavigation();
  const handleLayout = useToastClearance();
  const safeAreaPadding = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View
      {...TAB_LIST_PROPS}
      onLayout={handleLayout}
      aria-label={t("navigation.sections")}
      style={[styles.bar, safeAreaPadding]}
    >
      {state.routes.map((route, index) => {
        const tabName = findTabName(route.name);
        if (!tabName) {
          return null;
        }
        const isSelected = index === state.index;
        const color = isSelected ? "accentText" : "mutedText";
        const selectTab = (): void => {
          // `useScrollToTop` listens for this event.
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          openTab(tabName);
        };
        return (
          <PressableSurface
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            {isSelected && <View style={styles.marker} />}
            <Icon icon={TAB_ICONS[tabName]} size={24} color={color} maxScale={MAX_SCALE} />
            <AppText
              variant="footnote"
              weight={isSelected ? "semibold" : "medium"}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_SCALE}
              style={styles.label}
            >
              {t(`navigation.${tabName}`)}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scheme, fontScale }) => {
  // react-native-web ignores `maxFontSizeMultiplier`.
  const { fontSize, lineHeight } = createTheme(scheme, Math.min(fontScale, MAX_SCALE)).getTextStyle("footnote");
  return {
    bar: {
      flexDirection: "row",
      borderTopWidth: 1,
      borderTopColor: colors.separator,
      backgroundColor: colors.navigationBackground,
    },
    tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACING.sm, paddingBottom: 6, outlineOffset: -2 },
    marker: { position: "absolute", top: -1, width: 28, height: 2, borderRadius: 1, backgroundColor: colors.accent },
    label: { fontSize, lineHeight },
  };
});

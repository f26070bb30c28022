import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { SCREEN_MARGIN, SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { useLiveRegion } from "../ui/useLiveRegion";

interface AppBannerProps {
  tone: "info" | "danger";
  icon: LucideIcon;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** A notice across the top of the window, above every screen. */
export function AppBanner({ tone, icon, title, message, action }: AppBannerProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const liveRegionProps = useLiveRegion(title);

  return (
    <View style={[styles.banner, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.content}>
        {!isLargeText && <Icon icon={icon} color={tone} />}
        <View accessible role={tone === "danger" ? "alert" : "status"} {...liveRegionProps} style={styles.text}>
          <AppText variant="subtitle" weight="semibold" color={tone === "danger" ? "danger" : "text"}>
            {title}
          </AppText>
          {!isLargeText && (
            <AppText variant="caption" color="secondaryText">
              {message}
            </AppText>
          )}
        </View>
        <Button {...action} variant="secondary" size="compact" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  banner: { borderBottomWidth: 1, borderBottomColor: colors.separator, backgroundColor: colors.surface },
  content: {
    flexDirection: isLargeText ? "column" : "row",
    alignItems: isLargeText ? "stretch" : "center",
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  text: isLargeText ? {} : { flex: 1 },
}));

import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Chip } from "./Chip";
import { Icon } from "./Icon";
import { useLiveRegion } from "./useLiveRegion";

const TONES = {
  info: { defaultIcon: Info, color: "info" },
  success: { defaultIcon: CircleCheck, color: "success" },
  warning: { defaultIcon: TriangleAlert, color: "accentText" },
  danger: { defaultIcon: CircleAlert, color: "danger" },
} as const;

interface BannerAction {
  label: string;
  onPress: () => void;
}

export interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: BannerAction;
  /** Shown after `action`. */
  secondaryAction?: BannerAction;
  /** False if the caller makes the announcement that iOS needs. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function formatBannerAnnouncement({ title, message }: Pick<BannerProps, "title" | "message">): string {
  return title ? `${title}\n${message}` : message;
}

/** An inline notice that stays as long as its cause does. Screen readers announce it when it appears. */
export function Banner({
  tone = "info",
  icon,
  title,
  message,
  action,
  secondaryAction,
  isAnnounced = true,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const liveRegionProps = useLiveRegion(isAnnounced ? formatBannerAnnouncement({ title, message }) : undefined);
  const { defaultIcon, color } = TONES[tone];
  return (
    <Card stripColor={color} style={[styles.banner, style]}>
      <Icon icon={icon ?? defaultIcon} size={18} color={color} alignWith="subtitle" />
      <View style={styles.body}>
        <View role={tone === "danger" ? "alert" : "status"} {...liveRegionProps}>
          {!!title && (
            <AppText variant="subtitle" weight="semibold">
              {title}
            </AppText>
          )}
          <AppText variant="subtitle" color="secondaryText">
            {message}
          </AppText>
        </View>
        {action && (
          <View style={styles.actions}>
            <Chip {...action} color="text" />
            {secondaryAction && <Chip {...secondaryAction} variant="plain" />}
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  banner: {
    flexDirection: isLargeText ? "column" : "row",
    gap: isLargeText ? SPACING.xs : 10,
    paddingVertical: SPACING.md,
  },
  body: { flexShrink: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.xs,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
}));

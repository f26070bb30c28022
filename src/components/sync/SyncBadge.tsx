import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudSync from "lucide-react-native/icons/cloud-sync";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { useTheme } from "../../hooks/useTheme";
import { selectPendingCount } from "../../state/sync/queueSelectors";
import { selectSyncStatus, type SyncStatus } from "../../state/sync/syncSelectors";
import { ICON_TARGET_INSET, RADII, SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Icon, type IconProps } from "../ui/Icon";
import { PressableSurface } from "../ui/PressableSurface";
import { useSyncStatusText } from "./useSyncStatusText";

const MAX_DISPLAYED_COUNT = 999;

interface SyncBadgeProps {
  placement: "header" | "sidebar";
}

/** "syncing" follows every edit for about a second, so it has the color of "synced". */
function getIconProps(status: SyncStatus): Pick<IconProps, "icon" | "color"> {
  switch (status) {
    case "synced":
      return { icon: CloudCheck, color: "mutedText" };
    case "syncing":
      return { icon: CloudSync, color: "mutedText" };
    case "retrying":
      return { icon: CloudSync, color: "info" };
    case "offline":
      return { icon: CloudOff, color: "info" };
    default:
      return { icon: CloudAlert, color: "accentText" };
  }
}

function SyncBadgeButton({ placement }: SyncBadgeProps): ReactElement {
  const { t } = useI18n();
  const { isLargeText } = useTheme();
  const { openScreen } = useAppNavigation();
  const { shortText, fullText } = useSyncStatusText();
  const pendingCount = useAppSelector(selectPendingCount);
  const { icon, color } = getIconProps(useAppSelector(selectSyncStatus));

  return (
    <PressableSurface
      aria-label={t("sync.badgeLabel", { status: fullText })}
      accessibilityHint={t("sync.badgeHint")}
      onPress={() => openScreen("/settings")}
      style={[styles.badge, styles[placement]]}
    >
      {placement === "header" ? (
        <Icon icon={icon} color={color} />
      ) : (
        <>
          {!isLargeText && <Icon icon={icon} size={20} color={color} />}
          <AppText variant="caption" color={color} style={styles.text}>
            {shortText}
          </AppText>
        </>
      )}
      {pendingCount > 0 && (
        <AppText variant="label" color={color}>
          {pendingCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : pendingCount}
        </AppText>
      )}
    </PressableSurface>
  );
}

/** Hidden while sync is off. It is not a live region, because its status changes after every edit. */
export function SyncBadge({ placement }: SyncBadgeProps): ReactElement | null {
  const isSwitchOn = useAppSelector((state) => state.settings.syncEnabled);
  return isSwitchOn ? <SyncBadgeButton placement={placement} /> : null;
}

const styles = StyleSheet.create({
  badge: { flexDirection: "row", alignItems: "center" },
  header: { gap: SPACING.xs, paddingHorizontal: ICON_TARGET_INSET, borderRadius: RADII.control },
  sidebar: { gap: 10, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: SPACING.sm },
  text: { flex: 1 },
});

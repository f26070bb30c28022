import CloudAlert from "lucide-react-native/icons/cloud-alert";
import FileDiff from "lucide-react-native/icons/file-diff";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { conflictCopiesSeen } from "../../state/sync/conflictCopiesSlice";
import { selectUnseenConflictCopyCount } from "../../state/sync/conflictCopySelectors";
import { setSyncEnabled } from "../../state/sync/syncThunks";
import { SPACING } from "../../theme/metrics";
import { Banner, formatBannerAnnouncement, type BannerProps } from "../ui/Banner";
import { useLiveRegion } from "../ui/useLiveRegion";

/** The sync events that need the user. Each one stays until it is handled, also across restarts. */
function useSyncNotices(): BannerProps[] {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { openScreen } = useAppNavigation();
  const isSessionExpired = useAppSelector(
    ({ sync, settings }) => sync.sessionStatus === "expired" && settings.syncEnabled,
  );
  const isAccountSwitchPending = useAppSelector((state) => state.sync.pendingAccount !== null);
  const hasUnseenCopies = useAppSelector((state) => selectUnseenConflictCopyCount(state) > 0);

  const notices: (BannerProps | false)[] = [
    isSessionExpired && {
      tone: "warning",
      icon: CloudAlert,
      title: t("sync.notice.pausedTitle"),
      message: t("sync.notice.sessionExpired"),
      action: { label: t("sync.signInAgain"), onPress: () => openScreen("/account/sign-in") },
      secondaryAction: { label: t("sync.notice.turnOff"), onPress: () => dispatch(setSyncEnabled(false)) },
    },
    isAccountSwitchPending && {
      tone: "warning",
      icon: CloudAlert,
      title: t("sync.notice.pausedTitle"),
      message: t("sync.nextStep.accountSwitchPending"),
      action: { label: t("sync.finishSwitch"), onPress: () => openScreen("/account/switch") },
    },
    hasUnseenCopies && {
      icon: FileDiff,
      title: t("sync.notice.replacedTextTitle"),
      message: t("sync.notice.replacedText"),
      action: { label: t("sync.notice.compare"), onPress: () => openScreen("/settings/replaced-text") },
      secondaryAction: { label: t("sync.notice.later"), onPress: () => dispatch(conflictCopiesSeen()) },
    },
  ];
  return notices.filter((notice) => notice !== false);
}

export function SyncNotices(): ReactElement[] {
  return useSyncNotices().map((notice) => (
    <Banner key={notice.message} {...notice} isAnnounced={false} style={styles.banner} />
  ));
}

function Announcement({ text }: { text: string }): null {
  useLiveRegion(text);
  return null;
}

/** Every tab renders `SyncNotices`. Mounted once beside the tabs, this announces each notice once. */
export function SyncNoticeAnnouncer(): ReactElement[] {
  return useSyncNotices().map((notice) => (
    <Announcement key={notice.message} text={formatBannerAnnouncement(notice)} />
  ));
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.lg } });

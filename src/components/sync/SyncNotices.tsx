import { useIsFocused } from "expo-router";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import FileDiff from "lucide-react-native/icons/file-diff";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { conflictCopiesSeen } from "../../state/sync/conflictCopiesSlice";
import { selectUnseenConflictCopyCount } from "../../state/sync/conflictCopySelectors";
import { setSyncEnabled } from "../../state/sync/syncThunks";
import { SPACING } from "../../theme/metrics";
import { Banner, type BannerProps } from "../ui/Banner";

/** Every mounted tab renders the banner, so only the tab that has focus when it appears announces it. */
function TabBanner(bannerProps: BannerProps): ReactElement {
  const [wasFocusedOnMount] = useState(useIsFocused());
  return <Banner {...bannerProps} isAnnounced={wasFocusedOnMount} style={styles.banner} />;
}

/** The sync events that need the user. Each one stays until it is handled, also across restarts. */
export function SyncNotices(): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { openScreen } = useAppNavigation();
  const isSessionExpired = useAppSelector(
    ({ sync, settings }) => sync.sessionStatus === "expired" && settings.syncEnabled,
  );
  const isAccountSwitchPending = useAppSelector((state) => state.sync.pendingAccount !== null);
  const hasUnseenCopies = useAppSelector((state) => selectUnseenConflictCopyCount(state) > 0);

  return (
    <>
      {isSessionExpired && (
        <TabBanner
          tone="warning"
          icon={CloudAlert}
          title={t("sync.notice.pausedTitle")}
          message={t("sync.notice.sessionExpired")}
          action={{ label: t("sync.signInAgain"), onPress: () => openScreen("/account/sign-in") }}
          secondaryAction={{ label: t("sync.notice.turnOff"), onPress: () => dispatch(setSyncEnabled(false)) }}
        />
      )}
      {isAccountSwitchPending && (
        <TabBanner
          tone="warning"
          icon={CloudAlert}
          title={t("sync.notice.pausedTitle")}
          message={t("sync.nextStep.accountSwitchPending")}
          action={{ label: t("sync.finishSwitch"), onPress: () => openScreen("/account/switch") }}
        />
      )}
      {hasUnseenCopies && (
        <TabBanner
          icon={FileDiff}
          title={t("sync.notice.replacedTextTitle")}
          message={t("sync.notice.replacedText")}
          action={{ label: t("sync.notice.compare"), onPress: () => openScreen("/settings/replaced-text") }}
          secondaryAction={{ label: t("sync.notice.later"), onPress: () => dispatch(conflictCopiesSeen()) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.lg } });

import { useEffect, useState } from "react";

import { useAppSelector } from "../../hooks/useAppStore";
import { useDateFormats } from "../../hooks/useDateFormats";
import { useI18n } from "../../hooks/useI18n";
import { selectPendingCount } from "../../state/sync/queueSelectors";
import { selectSyncStatus } from "../../state/sync/syncSelectors";

const CLOCK_INTERVAL_MS = 60_000;

interface SyncStatusText {
  /** "Offline" */
  shortText: string;
  /** "Offline · 3 changes waiting" */
  fullText: string;
}

function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export function useSyncStatusText(): SyncStatusText {
  const { t } = useI18n();
  const { formatRelativeTime } = useDateFormats();
  const now = useCurrentTime();
  const count = useAppSelector(selectPendingCount);
  // The selector returns the text instead of `lastSyncAt`, so a poll that changes nothing causes no render.
  const shortText = useAppSelector((state): string => {
    const status = selectSyncStatus(state);
    switch (status) {
      case "synced":
        return t("sync.status.synced", { time: formatRelativeTime(state.settings.lastSyncAt ?? now, now) });
      case "offline":
      case "retrying":
      case "syncing":
      case "rejected":
        return t(`sync.status.${status}`);
      default:
        return t("sync.status.paused");
    }
  });
  const fullText = count > 0 ? t("sync.status.withPendingCount", { status: shortText, count }) : shortText;
  return { shortText, fullText };
}

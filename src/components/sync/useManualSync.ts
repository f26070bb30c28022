import { useAppStore } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { syncNow } from "../../state/sync/syncThunks";
import { useToast } from "../overlay/useToast";

/** Returns a function that runs "Sync now", unless it is already running, and reports a failure in a toast. */
export function useManualSync(): () => Promise<void> {
  const { t } = useI18n();
  const store = useAppStore();
  const { showToast } = useToast();

  return async () => {
    if (store.getState().syncActivity.isManualSyncRunning) {
      return;
    }
    await store.dispatch(syncNow());
    if (store.getState().syncActivity.failure) {
      showToast({ message: t("sync.syncFailed") });
    }
  };
}

import { useEffect, useRef } from "react";

import { useAppStore } from "../../hooks/useAppStore";
import { requestWindowLock } from "../../platform/windowLock";
import type { WindowLock } from "../../platform/windowLockTypes";
import { startBackgroundJobs } from "../../state/backgroundJobs";
import { loadData, releaseData, suspendData } from "../../state/persistenceThunks";

/**
 * Loads the data and runs the background jobs while this window holds the window lock. Returns a function that acquires
 * the lock and loads again; it resolves with false if the owner has changes that it cannot save.
 */
export function useDataOwnership(): () => Promise<boolean> {
  const store = useAppStore();
  const lockRef = useRef<WindowLock>(null);

  useEffect(() => {
    let stopRunningJobs: (() => void) | null = null;

    function startJobs(): void {
      if (store.getState().persistence.loadStatus === "loaded") {
        stopRunningJobs = store.dispatch(startBackgroundJobs());
      }
    }

    function stopJobs(): void {
      stopRunningJobs?.();
      stopRunningJobs = null;
    }

    const lock = requestWindowLock({
      async onAcquired() {
        stopJobs();
        // Android mounts the app again on the same store when it recreates the activity. A load would drop unsaved changes.
        if (store.getState().persistence.loadStatus !== "loaded") {
          await store.dispatch(loadData());
        }
        startJobs();
      },
      async onUnavailable() {
        stopJobs();
        await store.dispatch(suspendData());
      },
      async onHandoverRequested() {
        stopJobs();
        const isReleased = await store.dispatch(releaseData());
        if (!isReleased) {
          startJobs();
        }
        return isReleased;
      },
    });
    lockRef.current = lock;

    return () => {
      stopJobs();
      lock.releaseLock();
    };
  }, [store]);

  return async () => (await lockRef.current?.acquireLock()) ?? false;
}

const LOCK_NAME = "toido-data";

interface WebLock {
  /** Takes the lock at once, ahead of the windows that wait for it. */
  stealLock: () => void;
  releaseLock: () => void;
}

/** Waits for the Web Lock, which the browser releases when its holder closes or crashes. Waits again if it is stolen. */
export function requestWebLock(onGranted: () => void, onStolen: () => void): WebLock {
  let controller = new AbortController();

  function replaceRequest({ steal }: { steal: boolean }): void {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;

    async function holdLock(): Promise<void> {
      // A frozen window can resume with a grant that has since been stolen. The rejection arrives before this reply.
      await navigator.locks.query();
      if (!signal.aborted) {
        onGranted();
        await new Promise((resolve) => signal.addEventListener("abort", resolve));
      }
    }

    navigator.locks.request(LOCK_NAME, steal ? { steal } : { signal }, holdLock).catch((error: DOMException) => {
      if (error.name !== "AbortError") {
        // The browser denies this site all storage, which the load then reports.
        onGranted();
      } else if (!signal.aborted) {
        onStolen();
        replaceRequest({ steal: false });
      }
    });
  }

  replaceRequest({ steal: false });
  return { stealLock: () => replaceRequest({ steal: true }), releaseLock: () => controller.abort() };
}

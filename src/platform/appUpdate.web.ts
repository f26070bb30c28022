function waitForState(worker: ServiceWorker, state: ServiceWorkerState): Promise<void> {
  return new Promise((resolve) => worker.addEventListener("statechange", () => worker.state === state && resolve()));
}

/**
 * Resolves once a newer version is downloaded, and never without a service worker. It makes no request: the browser
 * checks for a new worker whenever it loads the page.
 */
export async function waitForUpdate(): Promise<void> {
  const registration = "serviceWorker" in navigator ? await navigator.serviceWorker.ready : undefined;
  if (registration?.waiting) {
    return;
  }
  await new Promise<void>((resolve) => {
    function observeInstallation(): void {
      if (registration?.installing) {
        void waitForState(registration.installing, "installed").then(resolve);
      }
    }
    observeInstallation();
    registration?.addEventListener("updatefound", observeInstallation);
  });
}

/** Activates the downloaded version, unless another window has done so, and reloads the page. */
export async function applyUpdate(): Promise<void> {
  const { waiting: waitingWorker } = await navigator.serviceWorker.ready;
  if (waitingWorker) {
    waitingWorker.postMessage({ type: "SKIP_WAITING" });
    await waitForState(waitingWorker, "activated");
  }
  location.reload();
}

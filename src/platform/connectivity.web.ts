/**
 * Calls `listener` with the current state and on every change. netinfo is not used here because in Chromium it
 * observes `navigator.connection` and ignores the `online` and `offline` events.
 */
export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  const notifyListener = (): void => listener(navigator.onLine);
  const controller = new AbortController();
  window.addEventListener("online", notifyListener, { signal: controller.signal });
  window.addEventListener("offline", notifyListener, { signal: controller.signal });
  notifyListener();
  return () => controller.abort();
}

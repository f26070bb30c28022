/** Returns the sync server's address that the app was built with, or else the origin that serves the app. */
export function getDefaultServerUrl(): string | null {
  return process.env.EXPO_PUBLIC_SYNC_URL || window.location.origin;
}

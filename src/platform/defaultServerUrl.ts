/** Returns the sync server's address that the app was built with, or null if the user has to enter one. */
export function getDefaultServerUrl(): string | null {
  return process.env.EXPO_PUBLIC_SYNC_URL || null;
}

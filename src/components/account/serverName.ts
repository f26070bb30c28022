/** Omits "https://", the default. A plain http address keeps its scheme. */
export function formatServerName(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, "");
}

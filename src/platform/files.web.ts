import type { TextFile } from "./textFile";

/** Safari cancels a download whose object URL is revoked before the download starts. */
const REVOKE_DELAY_MS = 60_000;

/** Downloads the file. */
export function saveTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
  return Promise.resolve();
}

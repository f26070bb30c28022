import { getDocumentAsync } from "expo-document-picker";

import type { PickedFile, TextFile } from "./textFile";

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

/** Resolves with null if the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // With the default `base64: true`, the picker reads the whole file before its size can be checked.
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) } : null;
}

/** The browser makes no copy of a downloaded or chosen file. */
export function deleteTemporaryFiles(): void {}

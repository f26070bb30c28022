import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { PickedFile, TextFile } from "./textFile";

/** Opens the share sheet with the file. The file stays in the cache: on Android the receiver reads it later. */
export async function saveTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Resolves with null if the user cancels. Any type is offered: Android providers often report JSON as binary data. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) {
    return null;
  }
  // `asset.size` can be missing on Android, so the size is that of the picker's copy in the cache.
  const file = new File(asset.uri);
  // The copy is deleted because "Delete all data" does not clear the cache.
  return { byteCount: file.size, readBytes: () => file.bytes().finally(() => file.delete()) };
}

import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { PickedFile, TextFile } from "./textFile";

const SHARED_DIRECTORY_NAME = "Shared";
/** expo-document-picker copies each chosen file into this directory of the cache. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";

/** Opens the share sheet with the file. The file stays in the cache: on Android the receiver reads it later. */
export async function saveTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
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
  return { byteCount: file.size, readBytes: () => file.bytes().finally(() => file.delete()) };
}

/** Deletes the cached copies of shared and chosen files, which hold the user's text. */
export function deleteTemporaryFiles(): void {
  for (const directoryName of [SHARED_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    try {
      new Directory(Paths.cache, directoryName).delete();
    } catch {
      // Usually the directory does not exist. After any other failure, the next launch repeats the deletion.
    }
  }
}

import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { TextFile } from "./textFile";

/** Opens the share sheet with the file. The file stays in the cache: on Android the receiver reads it later. */
export async function saveTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

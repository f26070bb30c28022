import { Share } from "react-native";

import { saveTextFile } from "./files";
import type { TextFile } from "./textFile";

/** Android passes a message in a Binder transaction, whose 1 MB buffer is shared by the whole process. */
const MAX_MESSAGE_LENGTH = 50_000;

/** Opens the share sheet with the text as a message, or as a file if it is longer than `MAX_MESSAGE_LENGTH`. */
export async function shareText(file: TextFile, subject: string): Promise<void> {
  if (file.text.length > MAX_MESSAGE_LENGTH) {
    await saveTextFile(file);
  } else {
    // The subject of an email is `title` on Android and `subject` on iOS.
    await Share.share({ message: file.text, title: subject }, { subject });
  }
}

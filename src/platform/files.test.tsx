import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deleteTemporaryFiles, saveTextFile } from "./files";

jest.mock("expo-sharing");

describe("deleteTemporaryFiles", () => {
  it("deletes a file that was shared", async () => {
    await saveTextFile({ fileName: "backup.json", mimeType: "application/json", text: "{}" });

    deleteTemporaryFiles();

    expect(new File(jest.mocked(shareAsync).mock.lastCall[0]).exists).toBe(false);
  });

  it("keeps the other files in the cache", () => {
    const fontFile = new File(Paths.cache, "font.ttf");
    fontFile.write("font");

    deleteTemporaryFiles();

    expect(fontFile.exists).toBe(true);
  });
});

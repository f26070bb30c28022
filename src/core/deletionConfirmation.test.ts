import { expect, it } from "vitest";

import { isConfirmationWord } from "./deletionConfirmation";

it.each(["DELETE", "delete", "Delete ", "ＤＥＬＥＴＥ", "ｄｅｌｅｔｅ", "削除", "\u3000削除\n"])(
  "accepts %j",
  (text) => {
    expect(isConfirmationWord(text)).toBe(true);
  },
);

it.each(["", "DELET", "DELETED", "don't delete", "さくじょ", "削除しない"])("rejects %j", (text) => {
  expect(isConfirmationWord(text)).toBe(false);
});

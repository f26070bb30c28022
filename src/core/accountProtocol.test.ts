import { describe, expect, it } from "vitest";

import { formatRecoveryCode, newPasswordSchema, recoveryCodeSchema, usernameSchema } from "./accountProtocol";

describe("usernameSchema", () => {
  it.each(["mika-sato", "Mika-Sato", " mika-sato\n", "ｍｉｋａ－ｓａｔｏ　", "mikaーsato", "mika – sato"])(
    "normalizes %j",
    (text) => {
      expect(usernameSchema.parse(text)).toBe("mika-sato");
    },
  );

  it.each(["", "ab", "a".repeat(33), "mika@example.com", "みかさん", "mi\u0000ka"])("refuses %j", (text) => {
    expect(usernameSchema.safeParse(text).success).toBe(false);
  });
});

describe("newPasswordSchema", () => {
  it("converts full-width and decomposed characters to NFKC", () => {
    expect(newPasswordSchema.parse("Ｐａｓｓｗｏｒｄ１か\u3099")).toBe("Password1が");
  });

  it("keeps leading and trailing spaces", () => {
    expect(newPasswordSchema.parse(" two words ")).toBe(" two words ");
  });

  it.each([
    [9, false],
    [10, true],
    [256, true],
    [257, false],
  ])("counts %i emoji as that many characters", (length, isValid) => {
    expect(newPasswordSchema.safeParse("😀".repeat(length)).success).toBe(isValid);
  });
});

describe("recoveryCodeSchema", () => {
  const code = "01AB23CD45EF67GH89JKMNPQ";

  it.each([
    "01AB-23CD-45EF-67GH-89JK-MNPQ",
    "01ab 23cd 45ef\r\n67gh 89jk mnpq\n",
    "０１ＡＢー２３ＣＤ－45EF—67GH89JKMNPQ",
    "OlAB-23CD-45EF-67GH-89JK-MNPQ",
  ])("normalizes %j", (text) => {
    expect(recoveryCodeSchema.parse(text)).toBe(code);
  });

  it("refuses a code with a missing character", () => {
    expect(recoveryCodeSchema.safeParse(code.slice(1)).success).toBe(false);
  });
});

it("formats a recovery code in groups of four", () => {
  expect(formatRecoveryCode("01AB23CD45EF")).toBe("01AB-23CD-45EF");
});

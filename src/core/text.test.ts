import { describe, expect, it } from "vitest";

import { endsWithQuestionMark, findLengthError, getTextLength, normalizeText, TEXT_LIMITS } from "./text";

describe("getTextLength", () => {
  it("counts an emoji as one character", () => {
    expect(getTextLength("a".repeat(199) + "😀")).toBe(200);
  });

  it("ignores leading and trailing full-width spaces", () => {
    expect(getTextLength("\u3000会議\u3000")).toBe(2);
  });
});

describe("findLengthError", () => {
  it.each([
    ["𠮷？", "tooShort"],
    ["なぜ？", null],
    ["a".repeat(200), null],
    ["a".repeat(201), "tooLong"],
  ])("checks question %# against its limits", (question, expectedError) => {
    expect(findLengthError(question, TEXT_LIMITS.question)).toBe(expectedError);
  });
});

describe("normalizeText", () => {
  it("converts every line ending to LF", () => {
    expect(normalizeText("a\r\nb\rc\n")).toBe("a\nb\nc");
  });
});

describe("endsWithQuestionMark", () => {
  it.each(["Why?", "なぜ？", "なぜ？\u3000"])("accepts %j", (text) => {
    expect(endsWithQuestionMark(text)).toBe(true);
  });

  it("rejects a question mark that is not the last character", () => {
    expect(endsWithQuestionMark("Why? Find out")).toBe(false);
  });
});

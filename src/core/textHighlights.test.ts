import { describe, expect, it } from "vitest";

import { createExcerpt, splitAtMatches } from "./textHighlights";
import { parseSearchTerms } from "./textMatching";

function formatSegments(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `<${text}>` : text)).join("");
}

describe("splitAtMatches", () => {
  it.each([
    ["every occurrence of every term", "Call the bank, call Mika", "call mika", "<Call> the bank, <call> <Mika>"],
    ["overlapping terms", "Importer", "import porter", "<Importer>"],
    ["a decomposed accent", "Cafe\u0301 menu", "café", "<Cafe\u0301> menu"],
    ["half-width voiced kana", "ｶﾞｲﾄﾞを読む", "がいど", "<ｶﾞｲﾄﾞ>を読む"],
    ["text after a character that folds to several", "㍿の資料", "資料", "㍿の<資料>"],
    ["text after a surrogate pair", "𠮷田さんに電話", "電話", "𠮷田さんに<電話>"],
    ["a final sigma", "ΟΔΟΣ 5", "οδος", "<ΟΔΟΣ> 5"],
  ])("marks %s", (_description, text, query, expected) => {
    expect(formatSegments(splitAtMatches(text, parseSearchTerms(query)))).toBe(expected);
  });
});

describe("createExcerpt", () => {
  it("returns null if no term occurs", () => {
    expect(createExcerpt("An empty dashboard", ["import"])).toBeNull();
  });

  it("returns a short text whole, on one line", () => {
    expect(formatSegments(createExcerpt("An empty\n\ndashboard", ["dash"]))).toBe("An empty <dash>board");
  });

  it("starts at a word shortly before a distant match", () => {
    const text = `${"background ".repeat(30)}they never import`;

    expect(formatSegments(createExcerpt(text, ["import"]))).toBe("…they never <import>");
  });

  it("truncates text without spaces at both ends, between characters", () => {
    const text = `${"😀".repeat(100)}会議${"😀".repeat(100)}`;

    expect(formatSegments(createExcerpt(text, ["会議"]))).toBe(`…${"😀".repeat(20)}<会議>${"😀".repeat(68)}…`);
  });
});

import { describe, expect, it } from "vitest";

import { containsAllTerms, foldText, parseSearchTerms } from "./textMatching";

function matchesQuery(text, query) {
  return containsAllTerms(foldText(text), parseSearchTerms(query));
}

describe("text matching", () => {
  it.each([
    ["letter case", "Call Supplier", "sUPPLIER"],
    ["accents", "Café résumé", "cafe resume"],
    ["character width", "ＡＰＩを調べる", "api"],
    ["half-width katakana", "ｶﾞｲﾄﾞ", "ガイド"],
    ["kana script", "インタビュー", "いんたびゅー"],
    ["quotation mark style", "last week’s notes", "week's"],
    ["term order", "会議の議事録", "議事録\u3000会議"],
  ])("ignores %s", (_difference, text, query) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  it("distinguishes voiced from unvoiced kana", () => {
    expect(matchesQuery("かぎ", "かき")).toBe(false);
  });

  it("requires every term", () => {
    expect(matchesQuery("Call supplier", "call bank")).toBe(false);
  });

  it("treats regular expression syntax as text", () => {
    expect(matchesQuery("Call supplier", ".*")).toBe(false);
  });
});

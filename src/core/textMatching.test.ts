import * as fc from "fast-check";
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

describe("foldText", () => {
  /** The definition of folding: each step is applied to the whole text. */
  function foldWholeText(text) {
    return text
      .normalize("NFKD")
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, "")
      .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - 0x60))
      .replace(/ς/g, "σ")
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .normalize("NFC");
  }

  it("equals the definition for every code point of the first three planes", () => {
    const texts = Array.from({ length: 0x30000 }, (_, codePoint) => `あ${String.fromCodePoint(codePoint)}`);

    expect(texts.filter((text) => foldText(text) !== foldWholeText(text))).toEqual([]);
  });

  it("equals the definition for characters that combine with their neighbors", () => {
    const letters = [..."aAéİＡΣςかがはうゝカガワヷｶﾊ漢㌔가ㄱㅏ’ 𝐀😀"];
    const marks = [..."\u0301\u0323\u0334\u034f\u0345\u1161\u11a8\u200d\u3099\u309a\u309b\uff9e\uff9f"];
    const unit = fc.constantFrom(...letters, ...marks, "\ud835", "\udc00");
    const property = fc.property(fc.string({ unit }), (text) => foldText(text) === foldWholeText(text));

    fc.assert(property, { seed: 20270112, numRuns: 20_000 });
  });
});

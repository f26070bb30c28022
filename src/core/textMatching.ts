const NON_ASCII = /[\u0080-\uffff]/;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/**
 * Matches the keys of `REPLACEMENTS`, katakana and Latin accents. The Japanese voiced sound marks U+3099 and U+309A are
 * kept, because they distinguish words (かき, かぎ).
 */
const FOLDED_CHARACTER = /[ς‘’“”\u30a1-\u30f6\u0300-\u036f]/g;
const REPLACEMENTS: Readonly<Record<string, string>> = { ς: "σ", "‘": "'", "’": "'", "“": '"', "”": '"' };

function getReplacement(character: string): string {
  const isKatakana = character >= "\u30a1";
  return isKatakana
    ? String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
    : (REPLACEMENTS[character] ?? "");
}

/** Removes the differences of letter case, accents, character width, kana script and quotation mark style. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text.normalize("NFKD").toLowerCase().replace(FOLDED_CHARACTER, getReplacement).normalize("NFC");
}

/** Splits `query` at white space into folded terms. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query).match(/\S+/g) ?? [];
}

export function containsAllTerms(foldedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}

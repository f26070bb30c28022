/** Latin accents only: the Japanese voiced sound marks U+3099 and U+309A distinguish words (かき, かぎ). */
const COMBINING_ACCENT = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const NON_ASCII = /[\u0080-\uffff]/;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Removes the differences of letter case, accents, character width, kana script and quotation mark style. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/ς/g, "σ")
    .replace(COMBINING_ACCENT, "")
    .replace(KATAKANA, (character) => String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .normalize("NFC");
}

/** Splits `query` at white space into folded terms. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query).match(/\S+/g) ?? [];
}

export function containsAllTerms(foldedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}

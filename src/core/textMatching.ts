const NON_ASCII = /[\u0080-\uffff]/;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/**
 * Matches the keys of `REPLACEMENTS`, katakana and Latin accents. The Japanese voiced sound marks U+3099 and U+309A are
 * kept, because they distinguish words (かき, かぎ).
 */
const REPLACED_CHARACTER = /[ς‘’“”\u30a1-\u30f6\u0300-\u036f]/g;
const REPLACEMENTS: Readonly<Record<string, string>> = { ς: "σ", "‘": "'", "’": "'", "“": '"', "”": '"' };

function getReplacement(character: string): string {
  const isKatakana = character >= "\u30a1";
  return isKatakana
    ? String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
    : (REPLACEMENTS[character] ?? "");
}

/**
 * Any code point except the common ones that folding keeps: ASCII other than A-Z, hiragana, kanji, 、。and ー. The `u`
 * flag would match a surrogate pair too, but makes the expression much slower.
 */
const FOLDABLE_CODE_POINT = /[^\0-@[-\x7f\u3041-\u3096\u4e00-\u9fff、。ー][\udc00-\udfff]?/g;

const foldedCharacters = new Map<string, string>();

/** Equals `foldText(character)`. Each distinct character is folded once. */
export function foldCharacter(character: string): string {
  let foldedCharacter = foldedCharacters.get(character);
  if (foldedCharacter === undefined) {
    foldedCharacter = character
      .normalize("NFKD")
      .toLowerCase()
      .replace(REPLACED_CHARACTER, getReplacement)
      .normalize("NFC");
    foldedCharacters.set(character, foldedCharacter);
  }
  return foldedCharacter;
}

/** Removes the differences of letter case, accents, character width, kana script and quotation mark style. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase();
  }
  // NFC joins a kana with a voiced sound mark that was a separate code point (ｶﾞ).
  return text.replace(FOLDABLE_CODE_POINT, foldCharacter).normalize("NFC");
}

/** Splits `query` at white space into folded terms. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query).match(/\S+/g) ?? [];
}

export function containsAllTerms(foldedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}

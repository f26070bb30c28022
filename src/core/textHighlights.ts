import { foldCharacter } from "./textMatching";

/** A code point with the marks, variation selectors and joined code points that form one character with it. */
const CHARACTER = /[^](?:[\u0300-\u036f\u3099\u309a\ufe0f\uff9e\uff9f]|\u200d[^])*/gu;

/** In characters. The lead is short, so that a match in full-width text is still on the first two lines. */
const EXCERPT_LEAD_LENGTH = 20;
const EXCERPT_LENGTH = 90;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns one segment per character. Folding changes lengths (ｶﾞ becomes が), so offsets are mapped per character. */
function markCharacters(text: string, terms: readonly string[]): TextSegment[] {
  const characters: string[] = text.match(CHARACTER) ?? [];
  const foldedText = characters.map(foldCharacter).join("");
  const matchFlags = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    for (let index = foldedText.indexOf(term); index >= 0; index = foldedText.indexOf(term, index + term.length)) {
      matchFlags.fill(true, index, index + term.length);
    }
  }
  let endOffset = 0;
  return characters.map((character) => {
    const startOffset = endOffset;
    endOffset += foldCharacter(character).length;
    return { text: character, isMatch: matchFlags.slice(startOffset, endOffset).includes(true) };
  });
}

function mergeAdjacentSegments(segments: readonly TextSegment[]): TextSegment[] {
  const mergedSegments: TextSegment[] = [];
  for (const { text, isMatch } of segments) {
    const lastSegment = mergedSegments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += text;
    } else {
      mergedSegments.push({ text, isMatch });
    }
  }
  return mergedSegments;
}

/** Splits `text` at the occurrences of the folded, non-empty `terms`. */
export function splitAtMatches(text: string, terms: readonly string[]): TextSegment[] {
  return mergeAdjacentSegments(markCharacters(text, terms));
}

/** Starts after a space if the lead has one, so that the first word is whole. */
function findExcerptStart(characters: readonly TextSegment[], matchIndex: number): number {
  if (matchIndex <= EXCERPT_LEAD_LENGTH) {
    return 0;
  }
  const leadStart = matchIndex - EXCERPT_LEAD_LENGTH;
  return leadStart + characters.slice(leadStart, matchIndex).findIndex(({ text }) => text === " ") + 1;
}

/** Returns the text around the first match, on one line. Returns null if no term occurs in `text`. */
export function createExcerpt(text: string, terms: readonly string[]): TextSegment[] | null {
  const characters = markCharacters(text.replace(/\s+/g, " "), terms);
  const matchIndex = characters.findIndex((character) => character.isMatch);
  if (matchIndex < 0) {
    return null;
  }
  const start = findExcerptStart(characters, matchIndex);
  const end = start + EXCERPT_LENGTH;
  const ellipsis = { text: "…", isMatch: false };
  return mergeAdjacentSegments([
    ...(start > 0 ? [ellipsis] : []),
    ...characters.slice(start, end),
    ...(end < characters.length ? [ellipsis] : []),
  ]);
}

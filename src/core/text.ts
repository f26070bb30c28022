export interface TextLimits {
  minLength: number;
  maxLength: number;
}

export const TEXT_LIMITS = {
  question: { minLength: 3, maxLength: 200 },
  hypothesis: { minLength: 0, maxLength: 1000 },
  conclusion: { minLength: 1, maxLength: 1000 },
  title: { minLength: 1, maxLength: 200 },
  note: { minLength: 0, maxLength: 1000 },
} as const satisfies Record<string, TextLimits>;

/** A record field that holds text typed by the user. */
export type TextFieldName = keyof typeof TEXT_LIMITS;

type TextLengthError = "tooShort" | "tooLong";

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Counts Unicode code points after trimming. `trim` also removes the full-width space U+3000. */
export function getTextLength(text: string): number {
  return text.trim().replace(SURROGATE_PAIR, "_").length;
}

export function findLengthError(text: string, { minLength, maxLength }: TextLimits): TextLengthError | null {
  const length = getTextLength(text);
  if (length < minLength) {
    return "tooShort";
  }
  return length > maxLength ? "tooLong" : null;
}

/** Trims `text` and converts CRLF and CR line endings to LF. */
export function normalizeText(text: string): string {
  return text.trim().replace(/\r\n?/g, "\n");
}

export function endsWithQuestionMark(text: string): boolean {
  return /[?？]$/.test(text.trimEnd());
}

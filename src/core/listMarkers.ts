const DIGIT = "[0-9０-９]";
const SPACE_OR_END = String.raw`(?=\s|$)`;
/** Two Latin letters, one kana or kanji, or a checkbox. It excludes "-5 degrees", "-v flag" and "1.x release". */
const WORD_OR_CHECKBOX = String.raw`(?=[A-Za-zÀ-žＡ-Ｚａ-ｚ]{2}|[\u3041-\u9fff「[［])`;

const MARKER_PATTERNS = [
  `[-*+–—−－＊＋]${SPACE_OR_END}`,
  `[-–−－＊]${WORD_OR_CHECKBOX}`,
  // A repeated symbol is text: "○○さん" stands for a name.
  String.raw`([•◦▪▫‣⁃∙·・･●○◯■◆◇▶►\uf0a7\uf0b7])(?!\1)\ufe0f?`,
  `${DIGIT}{1,4}(?:[.．]${DIGIT}{1,2}){0,3}[.．)）]${SPACE_OR_END}`,
  `${DIGIT}{1,2}\\.${WORD_OR_CHECKBOX}`,
  `${DIGIT}{1,4}[．、)）](?!${DIGIT})`,
  // A leading zero or a third digit is a telephone area code.
  `[(（][1-9１-９]${DIGIT}?[)）]`,
  String.raw`\(?(?:[a-z]|[ivx]{2,4})\)${SPACE_OR_END}`,
  "[①-⑳]",
];

const LIST_MARKER = new RegExp(`^(?:${MARKER_PATTERNS.join("|")})\\s*`);
/** Without indentation or before a digit, a letter and a period are an abbreviation: "p. 12". */
const NESTED_LETTER_MARKER = /^\s+(?:[a-z]|[ivx]{2,4})\.\s(?!\d)/;
/** "[x](" starts a Markdown link. */
const CHECKED_BOX = /^(?:[[［]\s?[xｘ✓✔]\s?[\]］](?!\()|[☑☒✅✓✔]\ufe0f?)/i;
const UNCHECKED_BOX = /^(?:[[［]\s{0,3}[\]］]|[☐□◻⬜]\ufe0f?)/;

/** Nested lists can put several markers on one line: "- 1. Call". */
const MAX_MARKER_COUNT = 4;

export interface ListItem {
  /** Empty if the line has only markers. */
  title: string;
  isDone: boolean;
}

/** Removes the indentation, bullets, numbering and checkbox from the start of `line`. */
export function parseListItem(line: string): ListItem {
  let text = line.replace(NESTED_LETTER_MARKER, "").trim();
  for (let markerCount = 0; markerCount < MAX_MARKER_COUNT && LIST_MARKER.test(text); markerCount++) {
    text = text.replace(LIST_MARKER, "");
  }
  const isDone = CHECKED_BOX.test(text);
  return { title: text.replace(isDone ? CHECKED_BOX : UNCHECKED_BOX, "").trim(), isDone };
}

import { foldText } from "./textMatching";

const CONFIRMATION_WORDS = ["delete", "削除"];

/** Accepts the word of either language, in any letter case or character width. */
export function isConfirmationWord(text: string): boolean {
  return CONFIRMATION_WORDS.includes(foldText(text).trim());
}

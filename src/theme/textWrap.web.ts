export const TEXT_WRAP_STYLES = {
  /** Lines of similar length, for centered text. */
  balanced: { textWrapStyle: "balance" },
  /** Full lines. Phrase breaks make a long paragraph ragged, and move text while it is typed. */
  filled: { wordBreak: "normal", textWrapStyle: "auto" },
};

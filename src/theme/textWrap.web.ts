export const TEXT_WRAP_STYLES = {
  /** Lines of similar length, for centered text. */
  balanced: { textWrapStyle: "balance" },
  /** Japanese breaks between any characters: phrase breaks make a long paragraph ragged, and move text as it is typed. */
  filled: { wordBreak: "normal" },
};

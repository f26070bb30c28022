export const memo = {
  share: "Share as memo",
  title: "Decision memo",
  description: "Markdown, ready to paste into a document or chat.",
  truncatedPreview: "The preview ends here. Copy and Download include everything.",
  download: "Download",
  shareFailed: "Couldn’t share the memo. Try again.",
} as const;

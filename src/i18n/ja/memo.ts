import type { memo as english } from "../en/memo";
import type { Translation } from "../translation";

export const memo: Translation<typeof english> = {
  share: "検討メモを共有",
  title: "検討メモ",
  description: "Markdown形式です。ドキュメントやチャットにそのまま貼り付けられます。",
  truncatedPreview: "プレビューはここまでです。コピーとダウンロードには全文が含まれます。",
  download: "ダウンロード",
  shareFailed: "共有できませんでした。もう一度お試しください。",
};

import type { overlay as english } from "../en/overlay";
import type { Translation } from "../translation";

export const overlay: Translation<typeof english> = {
  dismiss: "閉じて戻る",
  toast: "通知",
  discard: {
    title: "変更を破棄しますか？",
    message: "まだ保存されていません。",
    cancel: "編集を続ける",
  },
};

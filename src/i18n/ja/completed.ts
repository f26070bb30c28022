import type { completed as english } from "../en/completed";
import type { Translation } from "../translation";

export const completed: Translation<typeof english> = {
  subtitle: "チェックを外すと未完了に戻ります",
  today: "今日",
  yesterday: "昨日",
  emptyTitle: "完了したタスクはまだありません",
  emptyMessage: "終えたタスクが、わかったことと一緒に日ごとに並びます。",
};

import type { search as english } from "../en/search";
import type { Translation } from "../translation";

export const search: Translation<typeof english> = {
  field: "イシューとタスクを検索",
  placeholder: "キーワード",
  clear: "検索語を消去",
  promptTitle: "書いたことをすべて検索",
  promptMessage: "問い、仮説、結論、タスク、メモが対象です。答えが出たものや見送ったものも探せます。",
  noResultsTitle: "見つかりませんでした",
  noResultsMessage: "言葉を減らすか、一部だけで試してみてください。",
  resultCount_one: "検索結果 {{count}}件",
  resultCount_other: "検索結果 {{count}}件",
  section: { issue: "イシュー", task: "タスク" },
  status: { answered: "答えが出た", done: "完了", dropped: "見送り" },
};

import type { navigation as english } from "../en/navigation";
import type { Translation } from "../translation";

export const navigation: Translation<typeof english> = {
  go: "GO",
  issues: "イシュー",
  inbox: "インボックス",
  review: "振り返り",
  search: "検索",
  settings: "設定",
  issue: "イシュー",
  dropped: "見送り履歴",
  completed: "完了したタスク",
  weeklyReview: "週の振り返り",
  sections: "セクション",
  detailPane: "イシューの詳細",
  new: "新規作成",
  notFound: {
    title: "ページが見つかりません",
    message: "リンクが古いか、間違っているようです。",
    action: "GOを開く",
  },
};

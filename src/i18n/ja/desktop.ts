import type { desktop as english } from "../en/desktop";
import type { Translation } from "../translation";

export const desktop: Translation<typeof english> = {
  keyboard: "キーボード",
  shortcutList: "ショートカット一覧",
  singleKeys: {
    label: "1キーのショートカット",
    caption: "Nで新規作成など、文字や数字のキーだけで操作できます",
  },
  browserTabNote: "{{keys}}は、Toidoをインストールすると使えます。",
  groups: { global: "どの画面でも", list: "リスト", dialog: "入力画面" },
  shortcuts: {
    go: "GO",
    issues: "イシュー",
    inbox: "インボックス",
    review: "振り返り",
    quickAdd: "新規作成",
    search: "検索",
    undo: "元に戻す",
    showShortcuts: "この一覧を開く",
    select: "行を選ぶ",
    collapse: "折りたたみと展開、リストと詳細の行き来",
    open: "開く",
    toggleDone: "完了にする／未完了に戻す",
    toggleToday: "今日やる／今日から外す",
    drop: "見送る",
    move: "上へ移動／下へ移動",
    submit: "保存",
    dismiss: "閉じる／入力欄から出る",
  },
  undone: {
    completeTask: "「{{title}}」の完了を取り消しました",
    linkTask: "「{{title}}」を、問いにつなげる前に戻しました",
    dropTask: "「{{title}}」の見送りを取り消しました",
    dropIssue: "「{{title}}」の見送りを取り消しました",
    answerIssue: "「{{title}}」を検証中に戻しました",
  },
  nothingToUndo: "元に戻せる操作はありません",
};

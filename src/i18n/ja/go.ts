import type { go as english } from "../en/go";
import type { Translation } from "../translation";

export const go: Translation<typeof english> = {
  otherTasks: "そのほかの一手",
  issueAnswered: "結論あり",
  openQuestion: {
    open: "問いを開く：{{question}}",
    focus: "フォーカス中の問いを開く：{{question}}",
    answered: "結論ありの問いを開く：{{question}}",
  },
  focus: {
    label: "今週のフォーカス",
    progress_one: "{{count}}件中{{doneCount}}件が完了",
    progress_other: "{{count}}件中{{doneCount}}件が完了",
    noTasks: "次の一手はまだありません",
    choose: "今週向き合う問いを選ぶ",
    chooseHint: "そのタスクが先頭に並びます",
  },
  nothingToday: {
    title: "今日やることは未定です",
    swipeHint: "右にスワイプして、今日の一手を選べます。",
    menuHint: "タスクを右にドラッグするか、右クリックして「今日やる」を選びます。",
  },
  todayFinished: {
    title: "今日の分は終わりました",
    message_one: "{{count}}件進みました。おつかれさまでした。",
    message_other: "{{count}}件進みました。おつかれさまでした。",
  },
  empty: { title: "次の一手がありません", message: "問いにタスクを追加しましょう", action: "イシューを開く" },
  firstSync: { title: "タスクを取得しています", message: "ほかの端末のタスクがまもなく届きます。" },
};

import type { pasteList as english } from "../en/pasteList";
import type { Translation } from "../translation";

export const pasteList: Translation<typeof english> = {
  title: "リストを貼り付け",
  add: "追加",
  field: "1行に1つのタスク",
  placeholder: "・仕入先に電話する\n・アンケートを作る\n・[x] 会議室を予約する",
  hint: "行頭の記号や番号は取り除かれます。チェック済みの行は完了したタスクになります。",
  taskCount_one: "{{count}}件",
  taskCount_other: "{{count}}件",
  taskCountWithDone: "未完了{{openCount}}件・完了{{doneCount}}件",
  tooLongRow: "{{lineNumber}}行目：{{length}} / {{maxLength}}文字",
  tooLong_one: "{{lineNumbers}}行目が{{maxLength}}文字を超えています。短くするか、行を分けてください。",
  tooLong_other: "{{lineNumbers}}行目が{{maxLength}}文字を超えています。短くするか、行を分けてください。",
  tooManyLines: "{{maxLineCount}}行を超えています。何回かに分けて貼り付けてください。",
  added_one: "タスクを{{count}}件追加しました",
  added_other: "タスクを{{count}}件追加しました",
};

import type { backup as english } from "../en/backup";
import type { Translation } from "../translation";

export const backup: Translation<typeof english> = {
  title: "書き出しと読み込み",
  subtitle: "問いもタスクも、ファイルにして手元に",
  export: {
    label: "書き出し",
    description: "イシュー、タスク、フォーカス、振り返り、見送り履歴を1つのファイルに保存します。",
    caption: "アカウントと設定は含まれません。暗号化はされないため、安全な場所に保管してください。",
    action: "バックアップを書き出す",
    failed: "バックアップを保存できませんでした。空き容量を増やして、もう一度お試しください。",
    notImportableTitle: "Toidoでは読み込めないバックアップになります",
    notImportableMessage: "{{cause}}書き出して、ほかのツールで読むことはできます。",
    exportAnyway: "このまま書き出す",
  },
  import: {
    label: "読み込み",
    description: "足りないデータを取り戻します。削除はせず、新しい内容も残します。",
    caption: "読み込む前に、変わる内容を確認できます。",
    action: "バックアップを読み込む",
    refusedTitle: "読み込めませんでした",
    doneTitle: "バックアップを読み込みました",
    doneMessage: "追加{{addedCount}}件、更新{{updatedCount}}件。",
    unchangedTitle: "すでに最新です",
    unchangedMessage: "このバックアップから追加・更新するものはありません。",
    notSavedTitle: "読み込みましたが、まだ保存できていません",
    notSavedMessage: "空き容量ができると自動で保存します。その前にアプリを閉じた場合は、もう一度読み込んでください。",
  },
  preview: {
    title: "この内容で読み込みますか？",
    exportedAt: "{{date}}のバックアップ",
    added: "追加されるもの",
    updated: "更新されるもの",
    unchanged_one: "{{count}}件は、この端末の内容が同じか新しいため変わりません。",
    unchanged_other: "{{count}}件は、この端末の内容が同じか新しいため変わりません。",
    replacedText_one:
      "この端末で入力したテキスト{{count}}件が上書きされます。元の内容は設定の「上書きされたテキスト」に残ります。",
    replacedText_other:
      "この端末で入力したテキスト{{count}}件が上書きされます。元の内容は設定の「上書きされたテキスト」に残ります。",
    action: "読み込む",
  },
  recordType: {
    issue: "イシュー",
    task: "タスク",
    focusWeek: "週のフォーカス",
    weeklyReview: "振り返り",
    dropLogEntry: "見送り履歴",
  },
  error: {
    unreadable: "ファイルを開けませんでした。この端末に保存してから、もう一度お試しください。",
    tooLarge: "ファイルが上限の{{maxMegabytes}} MBを超えています。",
    notUtf8: "UTF-8のテキストではありません。Toidoで書き出したままのファイルを選んでください。",
    notJson: "JSON形式ではないか、一部が欠けています。Toidoで書き出したままのファイルを選んでください。",
    notBackup: "Toidoのバックアップではありません。名前が「toido-backup」で始まるファイルを選んでください。",
    newerFormat: "新しいバージョンのToidoで作られたバックアップです。アプリを更新してからお試しください。",
    invalidField: "バックアップの「{{fieldName}}」がないか、正しくありません。",
    invalidRecord: "{{recordNumber}}件目のデータの「{{fieldName}}」がないか、正しくありません。",
    duplicateId: "{{recordNumber}}件目のデータの「id」が、ほかのデータと重複しています。",
    syncDisabled: "先にアカウントの最新データを確認します。同期をオンにして、もう一度お試しください。",
    pullFailed: "アカウントの最新データを確認できませんでした。同期できる状態で、もう一度お試しください。",
  },
};

import type { launch as english } from "../en/launch";
import type { Translation } from "../translation";

export const launch: Translation<typeof english> = {
  unreadable: {
    title: "データを読み込めません",
    message: "データは変更も削除もされていません。コピーを保存しておくと安心です。",
  },
  newerFormat: {
    title: "Toidoの更新が必要です",
    message: "新しいバージョンで保存されたデータです。アプリを更新すると、そのまま開けます。",
  },
  renderError: {
    title: "問題が発生しました",
    message: "画面を表示できませんでした。保存済みのデータは、この端末に残っています。",
  },
  saveCopy: "コピーを保存",
  saveCopyFailed: "コピーを保存できませんでした。Toidoを再起動してお試しください。",
  notSaved: {
    title: "変更が未保存です",
    message: "Toidoを開いたまま、空き容量を増やしてください。",
    retry: "再試行",
  },
  otherWindow: {
    title: "別のウィンドウで使用中です",
    message: "変更が上書きされないよう、Toidoは一度に1つのウィンドウで動作します。",
    unsavedMessage: "このウィンドウに未保存の変更があります。「ここで使う」を選ぶと保存されます。",
    acquire: "ここで使う",
    acquiring: "切り替え中…",
    refused: "別のウィンドウに未保存の変更があります。空き容量を増やして、もう一度お試しください。",
  },
  update: {
    title: "更新があります",
    message: "きりのよいところで更新してください。",
    reload: "更新",
  },
};

import type { account as english } from "../en/account";
import type { Translation } from "../translation";

export const account: Translation<typeof english> = {
  title: "アカウント",
  signedIn: "サインイン済み",
  signedOutTitle: "サインインしていません",
  server: "サーバー",
  changeServerHint: "別のサーバーを入力できます",
  requestPending: "サーバーの応答を待っています。少しお待ちください。",
  storedData:
    "サーバーには、ユーザー名と、イシュー・タスク・振り返りのコピーが保存され、運営者は内容を読むことができます。パスワードと復旧コードはハッシュ値だけが保存されます。",
  field: {
    serverAddress: "サーバーのアドレス",
    username: "ユーザー名",
    password: "パスワード",
    currentPassword: "現在のパスワード",
    newPassword: "新しいパスワード",
    recoveryCode: "復旧コード",
    showPassword: "パスワードを表示",
    hidePassword: "パスワードを隠す",
  },
  hint: {
    serverAddress: "パソコンでToidoを開くときのアドレスです。",
    username: "英数字{{minLength}}〜{{maxLength}}文字。メールアドレスは不要です。",
    newPassword: "{{minLength}}文字以上。単語をつなげると覚えやすくなります。",
  },
  error: {
    usernameFormat: "使えるのは英数字、ピリオド、ハイフン、アンダースコアです。",
    recoveryCodeFormat: "復旧コードは英数字{{length}}文字です。",
    invalidAddress: "sync.example.comのような形式で入力してください。",
    insecureAddress: "httpではパスワードを守れません。httpsか、同じネットワーク内のサーバーを使ってください。",
    invalidInput: "サーバーが入力内容を受け付けませんでした。確認してもう一度お試しください。",
    invalidCredentials: "ユーザー名かパスワードが違います。",
    invalidRecoveryCode: "ユーザー名か復旧コードが違います。",
    wrongPassword: "パスワードが違います。",
    usernameTaken: "このユーザー名は使われています。別の名前をお試しください。",
    signUpDisabled: "このサーバーではアカウントを作成できません。運営者にお問い合わせください。",
    sessionExpired: "サインインが無効になりました。設定からもう一度サインインしてください。",
    rateLimited_one: "試行回数が上限に達しました。{{count}}分後にお試しください。",
    rateLimited_other: "試行回数が上限に達しました。{{count}}分後にお試しください。",
    unreachable: "サーバーに接続できません。通信環境を確認して、もう一度お試しください。",
    notSyncServer: "Toidoのサーバーではないようです。アドレスと、Wi-Fiの利用登録が済んでいるかを確認してください。",
    serverError: "サーバーで問題が起きています。少し待ってからお試しください。",
  },
  signIn: {
    title: "サインイン",
    intro: "問いの続きを、この端末でも。",
    link: "アカウントをお持ちの方",
    done: "サインインしました",
  },
  create: {
    title: "アカウントを作成",
    intro: "スマートフォンでも、パソコンでも。",
  },
  resetPassword: {
    title: "パスワード再設定",
    intro: "保存しておいた復旧コードを使います。ほかの端末はサインアウトされます。",
    link: "パスワードを忘れた方",
    backLink: "サインインに戻る",
  },
  recoveryCode: {
    title: "復旧コードを保存",
    intro: "パスワードの再設定に必要なコードです。表示されるのは今回だけです。",
    replacesOldCode: "パスワードを変更しました。以前のコードはもう使えません。",
    advice: "パスワード管理アプリか紙に控えてください。",
    copy: "コードをコピー",
    saved: "コードを保存しました",
    saveFirst: "先にコードを保存してください。あとから表示することはできません。",
  },
  changePassword: {
    title: "パスワードを変更",
    intro: "この端末はサインインしたままです。ほかの端末では新しいパスワードが必要になります。",
    done: "パスワードを変更しました",
  },
  signOut: {
    label: "サインアウト",
    title: "「{{username}}」からサインアウトしますか？",
    message: "同期は止まりますが、イシューとタスクはこの端末に残ります。",
    messageWithPending_one:
      "イシューとタスクはこの端末に残ります。未送信の変更{{count}}件は、次のサインイン後に同期されます。",
    messageWithPending_other:
      "イシューとタスクはこの端末に残ります。未送信の変更{{count}}件は、次のサインイン後に同期されます。",
    done: "サインアウトしました",
  },
  switch: {
    title: "アカウント切替",
    heading: "この端末のデータをどうしますか？",
    intro: "この端末には「{{previous}}」のデータがあります。選ぶまで、「{{next}}」には何も送信されません。",
    nameWithServer: "{{username}}（{{server}}）",
    add: "この端末のデータを追加",
    addCaption: "端末に残したまま、「{{next}}」に統合します。",
    replace: "この端末のデータを置き換える",
    replaceCaption: "端末から消して、「{{next}}」のデータだけにします。",
    replaceTitle: "この端末のデータを置き換えますか？",
    replaceMessage: "「{{previous}}」に残っていないデータは、元に戻せません。",
    replaceMessageWithPending_one:
      "未送信の変更{{count}}件を含め、「{{previous}}」に残っていないデータは元に戻せません。",
    replaceMessageWithPending_other:
      "未送信の変更{{count}}件を含め、「{{previous}}」に残っていないデータは元に戻せません。",
    replaceConfirm: "置き換える",
    failed: "この端末に保存できませんでした。空き容量を増やして、もう一度お試しください。",
  },
  delete: {
    title: "アカウントを削除",
    intro:
      "アカウントとそのデータをサーバーから完全に削除します。同期は止まりますが、イシューとタスクは各端末に残ります。",
    done: "アカウントを削除しました。データはこの端末に残っています。",
  },
};

import type { common as english } from "../en/common";
import type { Translation } from "../translation";

export const common: Translation<typeof english> = {
  appName: "Toido",
  tagline: "問いからはじめよう",
  back: "戻る",
  backTo: "{{screen}}に戻る",
  cancel: "キャンセル",
  close: "閉じる",
  confirm: "確定",
  delete: "削除",
  done: "完了",
  drop: "見送る",
  edit: "編集",
  more: "その他の操作",
  next: "次へ",
  restore: "復元",
  retry: "もう一度試す",
  save: "保存",
  undo: "元に戻す",
  labeledValue: "{{label}}：{{value}}",
  field: {
    required: "入力してください。",
    tooShort: "{{minLength}}文字以上で入力してください。",
    tooLong: "{{maxLength}}文字以内で入力してください。",
  },
  leverage: {
    label: "影響度",
    description: "影響度 {{max}}段階中{{value}}",
    help: "答えが出たら、どれだけ変わるか",
    decrease: "影響度を下げる",
    increase: "影響度を上げる",
    meaning: {
      detail: "細部が変わる",
      task: "タスクが変わる",
      project: "プロジェクトが変わる",
      plan: "計画が変わる",
      everything: "すべてが変わる",
    },
  },
};

import type { onboarding as english } from "../en/onboarding";
import type { Translation } from "../translation";

export const onboarding: Translation<typeof english> = {
  title: "ガイド",
  tryExample: "サンプルで試す",
  startEmpty: "白紙からはじめる",
  previousCard: "前のカード",
  nextCard: "次のカード",
  position: "{{total}}枚中{{position}}枚目",
  cards: {
    question: {
      title: "問いからはじめよう",
      message: "まずは仮説を書いてみましょう。タスクは、それを確かめる一手です。",
      illustration:
        "例。問い：大事な仕事が進まないのは、本当に会議のせいか？ 仮説：週2回、午前を空ければ進むはず。次の一手：午前を一度空けてみる。",
    },
    focus: {
      title: "大事な問いに絞ろう",
      message: "問いは影響度の高い順に並びます。フォーカスは、週に1つか2つだけ。",
      illustration: "4つの問いが影響度の高い順に並び、上の2つに今週のフォーカスの星が付いています。",
    },
    routine: {
      title: "今日の一手を打とう",
      message: "GOを開けば、効く一手がいちばん上に。残りは週の振り返りで整えます。",
      illustration:
        "GOに、今日のタスクが問いと一緒に影響度の高い順で並んでいます。その下は週の振り返りです。タスクを整理し、問いを見直して、来週のフォーカスを選びます。",
    },
  },
  sample: {
    taskLabel: "次の一手",
    todayLabel: "GO · 今日",
    meetingsQuestion: "大事な仕事が進まないのは、本当に会議のせいか？",
    hypothesis: "週2回、午前を空ければ進むはず。",
    meetingsTask: "午前を一度空けてみる",
    projectQuestion: "この企画を続けるべきか？",
    projectTask: "お客さま2人に話を聞く",
    reportQuestion: "週報は読まれているか？",
    reportTask: "週報を短くして送る",
    deskQuestion: "机を買い替えるべきか？",
    reviewSteps: "タスクを整理し、問いを見直して、来週のフォーカスを選ぶ。",
  },
};

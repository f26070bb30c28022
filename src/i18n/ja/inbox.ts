import type { inbox as english } from "../en/inbox";
import type { Translation } from "../translation";

export const inbox: Translation<typeof english> = {
  subtitle: "まず書きとめて、整理はあとで",
  capture: {
    label: "思いついたことを書く",
    placeholder: "気になっていることは？",
    submit: "インボックスに追加",
    addLines_one: "1件のタスクとして追加",
    addLines_other: "{{count}}件のタスクに分けて追加",
  },
  linkLabel: "そもそも、問いは？「{{title}}」",
  empty: { title: "インボックスは空です", message: "思いついたら上の欄へ。問いはあとで考えましょう。" },
};

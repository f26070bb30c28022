import type { ExampleContent } from "../core/example";

const TEXT_BY_LANGUAGE = {
  en: {
    question: "Are meetings really what stalls my most important work?",
    hypothesis: "The problem is how scattered they are, not how many. Two clear mornings a week would be enough.",
    todayTaskTitle: "Count last week's free 90-minute blocks",
    otherTaskTitle: "Keep one morning clear and note what gets done",
    subIssueQuestion: "Which recurring meeting could be a written update?",
    subIssueHypothesis: "The status meeting, since nothing gets decided there.",
  },
  ja: {
    question: "大事な仕事が進まないのは、本当に会議のせいか？",
    hypothesis: "原因は会議の数ではなく、時間が細切れになること。週2回、午前を空ければ進むはず。",
    todayTaskTitle: "先週の予定から、90分以上の空きを数える",
    otherTaskTitle: "午前を一度空けてみて、進んだことをメモする",
    subIssueQuestion: "文章での共有に置き換えられる定例はどれか？",
    subIssueHypothesis: "進捗定例は報告だけなので、置き換えても困らないはず。",
  },
};

export function getExampleContent(language: string): ExampleContent {
  const text = language === "ja" ? TEXT_BY_LANGUAGE.ja : TEXT_BY_LANGUAGE.en;
  return {
    issue: { question: text.question, hypothesis: text.hypothesis, leverage: 4 },
    subIssue: { question: text.subIssueQuestion, hypothesis: text.subIssueHypothesis, leverage: 3 },
    tasks: [{ title: text.todayTaskTitle, today: true }, { title: text.otherTaskTitle }],
  };
}

import type { SampleIssue } from "./sampleContent";

const retentionIssue: SampleIssue = {
  question: { en: "Why do trial users leave in week one?", ja: "なぜ試用の1週目で離脱するのか？" },
  hypothesis: {
    en: "They never import their own data, so the product feels empty on day two.",
    ja: "自分のデータを取り込まないので、2日目には見るものがなくなる。",
  },
  leverage: 4,
  isFocus: true,
  tasks: [
    {
      title: { en: "Interview three people who left", ja: "離脱した3人に話を聞く" },
      note: {
        en: "Ask what they tried first and what they use now.",
        ja: "最初に試したことと、いま使っているものを聞く。",
      },
      today: true,
    },
    { title: { en: "Compare retention by import", ja: "取り込みの有無で継続率を比べる" }, today: true },
    { title: { en: "Draft the exit survey", ja: "解約アンケートの案を作る" } },
    {
      title: { en: "Read last month’s cancel notes", ja: "先月の解約理由を読む" },
      note: { en: "9 of 14 mention an empty dashboard.", ja: "14件中9件が「ダッシュボードが空」と書いていた。" },
      doneDaysAgo: 0,
    },
  ],
  subIssues: [
    {
      question: { en: "Is the importer hard to find?", ja: "取り込み機能は目立たないのか？" },
      hypothesis: {
        en: "It is under Settings, where new users never look.",
        ja: "設定の奥にあるので、初めての人は気づかないはず。",
      },
      leverage: 3,
      tasks: [
        { title: { en: "Watch five first sessions", ja: "初回の操作を5人分観察する" } },
        {
          title: { en: "Count visits to the import page", ja: "取り込み画面の閲覧数を調べる" },
          note: { en: "Only 18% of trials ever open it.", ja: "開いたのはトライアル全体の18%だけ。" },
          doneDaysAgo: 1,
        },
      ],
    },
  ],
};

const pricingIssue: SampleIssue = {
  question: { en: "Should we charge per seat?", ja: "料金を人数課金に変えるべきか？" },
  hypothesis: {
    en: "Larger teams would pay more, and small ones would stay if three seats are included.",
    ja: "3人分を基本料金に含めれば、小さなチームを失わずに単価を上げられる。",
  },
  leverage: 5,
  tasks: [
    { title: { en: "Model revenue at three prices", ja: "3つの価格で売上を試算する" }, today: true },
    {
      title: { en: "List accounts by team size", ja: "契約先を人数別に分ける" },
      note: { en: "A fifth of accounts have more than ten people.", ja: "11人以上のチームが全体の2割。" },
      doneDaysAgo: 1,
    },
  ],
  subIssues: [
    {
      question: { en: "Do small teams share logins?", ja: "小さなチームはIDを共有しているか？" },
      hypothesis: {
        en: "Most teams under five use one login.",
        ja: "5人未満のチームの多くは、1つのIDを使い回しているはず。",
      },
      leverage: 4,
      tasks: [
        { title: { en: "Count devices per account", ja: "アカウントごとの端末数を数える" } },
        { title: { en: "Ask two teams how they sign in", ja: "2社にログインの実態を聞く" } },
      ],
      subIssues: [
        {
          question: { en: "Would free viewer seats stop it?", ja: "閲覧だけ無料にすれば共有は減るか？" },
          leverage: 2,
          tasks: [{ title: { en: "Check how many users only read", ja: "閲覧しかしない人の割合を調べる" } }],
        },
      ],
    },
    { question: { en: "Who are we compared to?", ja: "どの製品と比べられているのか？" }, leverage: 2 },
  ],
};

const hiringIssue: SampleIssue = {
  question: { en: "Is it time to hire a designer?", ja: "デザイナーを採用する時期か？" },
  hypothesis: { en: "Two freelance days a week would be enough for now.", ja: "当面は週2日の業務委託で足りるはず。" },
  leverage: 3,
  tasks: [
    { title: { en: "Ask Mika for two referrals", ja: "美香さんに2人紹介してもらう" } },
    { title: { en: "Write a one-week trial brief", ja: "1週間のお試し依頼をまとめる" } },
    {
      title: { en: "Tally the work that waited on design", ja: "デザイン待ちになった案件を数える" },
      note: { en: "Four features, about six days each.", ja: "4件。平均で6日止まっていた。" },
      doneDaysAgo: 1,
    },
  ],
};

export const OPEN_SAMPLE_ISSUES = [retentionIssue, pricingIssue, hiringIssue];

import type { SampleIssue } from "./sampleContent";

export const CLOSED_SAMPLE_ISSUES: SampleIssue[] = [
  {
    question: { en: "Do we need an agency?", ja: "広告代理店は必要か？" },
    hypothesis: { en: "An agency would double our sign-ups.", ja: "代理店に任せれば、登録数は倍になる。" },
    leverage: 3,
    answer: {
      conclusion: {
        en: "No. Our own posts bring twice the sign-ups at a tenth of the cost.",
        ja: "不要。自社の記事なら、10分の1の費用で2倍の登録につながる。",
      },
      daysAgo: 4,
    },
    tasks: [
      { title: { en: "Archive the agency quotes", ja: "代理店の見積もりを保管する" } },
      {
        title: { en: "Compare cost per sign-up by channel", ja: "流入元ごとの獲得単価を比べる" },
        note: {
          en: "$4 from our posts, $41 from the agency’s trial campaign.",
          ja: "自社記事は600円、代理店の試験出稿は6,100円。",
        },
        doneDaysAgo: 6,
      },
    ],
  },
  {
    question: { en: "Is search slow, or just unclear?", ja: "検索は遅いのか、わかりにくいだけか？" },
    hypothesis: {
      en: "Large accounts wait several seconds.",
      ja: "データの多いアカウントでは、数秒待たされているはず。",
    },
    leverage: 3,
    answer: {
      conclusion: {
        en: "Unclear. Results arrive in 90 ms, but nobody saw the filter that hid them.",
        ja: "わかりにくいだけ。結果は90ミリ秒で返るが、絞り込み中であることに誰も気づかなかった。",
      },
      daysAgo: 12,
    },
    tasks: [
      {
        title: { en: "Time the ten most common searches", ja: "よく使われる検索10件の速度を測る" },
        note: { en: "The slowest took 90 ms.", ja: "いちばん遅いものでも90ミリ秒。" },
        doneDaysAgo: 13,
      },
    ],
  },
  {
    question: { en: "Would annual plans help cash flow?", ja: "年払いプランで資金繰りは楽になるか？" },
    hypothesis: { en: "One team in five would pay up front.", ja: "5社に1社は前払いを選ぶはず。" },
    leverage: 4,
    answer: {
      conclusion: {
        en: "Yes. A third of new teams chose one when it was offered.",
        ja: "楽になる。案内した新規チームの3分の1が年払いを選んだ。",
      },
      daysAgo: 39,
    },
  },
  {
    question: { en: "Should we start a podcast?", ja: "ポッドキャストを始めるべきか？" },
    leverage: 1,
    droppedDaysAgo: 1,
  },
];

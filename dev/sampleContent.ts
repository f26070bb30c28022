export type SampleLanguage = "en" | "ja";
type SampleText = Record<SampleLanguage, string>;

export interface SampleTask {
  title: SampleText;
  note?: SampleText;
  today?: boolean;
  doneDaysAgo?: number;
  droppedDaysAgo?: number;
}

export interface SampleIssue {
  question: SampleText;
  hypothesis?: SampleText;
  leverage: number;
  isFocus?: boolean;
  answer?: { conclusion: SampleText; daysAgo: number };
  droppedDaysAgo?: number;
  tasks?: SampleTask[];
  subIssues?: SampleIssue[];
}

export const UNLINKED_SAMPLE_TASKS: SampleTask[] = [
  { title: { en: "Renew the domain before it lapses", ja: "ドメインを期限前に更新する" } },
  { title: { en: "Try a weekly digest email", ja: "週1回のまとめメールを試してみる" } },
  { title: { en: "Call supplier about delays", ja: "納期の遅れについて仕入先に電話する" } },
  { title: { en: "Send last month’s receipts", ja: "先月の領収書を提出する" }, doneDaysAgo: 5 },
  { title: { en: "Tidy the wiki", ja: "社内Wikiを整理する" }, droppedDaysAgo: 0 },
  { title: { en: "Order new business cards", ja: "名刺を作り直す" }, droppedDaysAgo: 9 },
];

import type { dropLog as english } from "../en/dropLog";
import type { Translation } from "../translation";

export const dropLog: Translation<typeof english> = {
  subtitle: "見送ったものは、いつでも復元できます",
  droppedAt: "{{date}}に見送り",
  restoredAt: "{{time}}に復元",
  restored: "復元済み",
  empty: {
    title: "見送ったものはありません",
    message: "見送ったり手放したりしたものは、ここに残ります。",
  },
};

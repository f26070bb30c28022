import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { buildFocusWeek, buildIssue, buildTask } from "../../test/builders";
import { createTestStore } from "../../test/createTestStore";
import { startDateRefresh } from "./dateRefresh";
import { selectFocusIssueIds } from "./focusSelectors";
import { selectTask } from "./recordSelectors";

const [currentIssue, nextIssue] = [buildIssue(), buildIssue()];
const todayTask = buildTask({ today: true });
const records = [
  currentIssue,
  nextIssue,
  todayTask,
  buildFocusWeek({ weekStart: "2027-01-11", issueIds: [currentIssue.id] }),
  buildFocusWeek({ weekStart: "2027-01-18", issueIds: [nextIssue.id] }),
];

async function startStore() {
  const subscribeToForeground = vi.fn(() => vi.fn());
  const store = await createTestStore({ records, getNow: () => new Date(), subscribeToForeground });
  const stopRefresh = store.dispatch(startDateRefresh());
  return { store, stopRefresh, emitForeground: subscribeToForeground.mock.lastCall[0] };
}

describe("startDateRefresh, at 23:59:50 on the week's last day", () => {
  beforeEach(() => {
    vi.useFakeTimers({ now: new Date(2027, 0, 17, 23, 59, 50) });
  });

  afterEach(() => {
    vi.useRealTimers();
  });

  it("switches to the new week's focus at midnight", async () => {
    const { store } = await startStore();

    vi.advanceTimersByTime(10_000);

    expect(selectFocusIssueIds(store.getState())).toEqual([nextIssue.id]);
  });

  it("switches to the new week's focus when the app resumes", async () => {
    const { store, emitForeground } = await startStore();

    vi.setSystemTime(new Date(2027, 0, 18, 7));
    emitForeground(true);

    expect(selectFocusIssueIds(store.getState())).toEqual([nextIssue.id]);
  });

  it("keeps today flags past midnight", async () => {
    const { store } = await startStore();

    vi.advanceTimersByTime(20_000);

    expect(selectTask(store.getState(), todayTask.id).today).toBe(true);
  });

  it("leaves no timer after it is stopped", async () => {
    const { stopRefresh } = await startStore();

    stopRefresh();

    expect(vi.getTimerCount()).toBe(0);
  });
});

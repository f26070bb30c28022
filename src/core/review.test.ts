import { afterEach, describe, expect, it, vi } from "vitest";

import { buildFocusWeek, buildIssue, buildTask, buildWeeklyReview, TEST_NOW } from "../../test/builders";
import { applyRule, buildRuleContext } from "../../test/ruleContext";
import { getCurrentFocusIssueIds } from "./focus";
import { createReviewDraft, findLastReview, planReviewCompletion, sortByReferenceOrder } from "./review";

const issue = buildIssue();
const otherIssue = buildIssue();

function completeReview(context, draftFields = {}) {
  return applyRule(context, planReviewCompletion, { ...createReviewDraft(context), ...draftFields });
}

function getFocusByWeekStart(context) {
  return Object.fromEntries(context.records.focusWeeks.map((week) => [week.weekStart, week.issueIds]));
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe("the week that a review sets the focus for", () => {
  it.each([
    ["last day", new Date(2027, 0, 17, 23, 59), "2027-01-18"],
    ["first day", new Date(2027, 0, 18, 0, 0), "2027-01-25"],
  ])("is the next one on the week's %s", (_day, time, expectedWeekStart) => {
    const context = buildRuleContext([issue], { now: time.toISOString() });

    const result = completeReview(context, { selectedIssueIds: [issue.id] });

    expect(getFocusByWeekStart(result)).toEqual({ [expectedWeekStart]: [issue.id] });
  });

  it("starts on 2026-11-08 after the daylight-saving change of 2026-11-01 in New York", () => {
    vi.stubEnv("TZ", "America/New_York");
    const context = buildRuleContext([issue], { now: "2026-11-03T15:00:00.000Z", weekStartDay: 0 });

    const result = completeReview(context, { selectedIssueIds: [issue.id] });

    expect(getFocusByWeekStart(result)).toEqual({ "2026-11-08": [issue.id] });
  });

  it("follows the day of Finish, not the day on which the draft started", () => {
    const draftFields = { startedAt: "2026-12-01T09:00:00.000Z", selectedIssueIds: [issue.id] };

    const result = completeReview(buildRuleContext([issue]), draftFields);

    expect(getFocusByWeekStart(result)).toEqual({ "2027-01-18": [issue.id] });
  });

  it("replaces the future week of the previous weekStartDay", () => {
    const mondayWeek = buildFocusWeek({ weekStart: "2027-01-18", issueIds: [issue.id] });

    const result = completeReview(buildRuleContext([issue, mondayWeek], { weekStartDay: 0 }));

    expect(getFocusByWeekStart(result)).toEqual({ "2027-01-17": [issue.id] });
  });
});

describe("a second review in one week", () => {
  const reviewedContext = completeReview(buildRuleContext([issue, otherIssue]), { selectedIssueIds: [issue.id] });

  it("preselects the first selection", () => {
    expect(createReviewDraft(reviewedContext).selectedIssueIds).toEqual([issue.id]);
  });

  it.each([
    ["another issue", [otherIssue.id]],
    ["no issue", []],
  ])("replaces the first selection with %s", (_selection, selectedIssueIds) => {
    const result = completeReview(reviewedContext, { selectedIssueIds });

    expect(getFocusByWeekStart(result)).toEqual({ "2027-01-18": selectedIssueIds });
  });
});

describe("planReviewCompletion", () => {
  it("saves the review under the current week", () => {
    const result = completeReview(buildRuleContext([]));

    expect(result.records.weeklyReviews).toMatchObject([{ weekStart: "2027-01-11", completedAt: TEST_NOW }]);
  });

  it("keeps the current focus", () => {
    const context = buildRuleContext([issue, otherIssue, buildFocusWeek({ issueIds: [issue.id] })]);

    const result = completeReview(context, { selectedIssueIds: [otherIssue.id] });

    expect(getCurrentFocusIssueIds(result)).toEqual([issue.id]);
  });

  it.each(["answered", "dropped"])("omits a selected issue that is %s", (status) => {
    const closedIssue = buildIssue({ status });
    const context = buildRuleContext([issue, closedIssue]);

    const result = completeReview(context, { selectedIssueIds: [closedIssue.id, issue.id] });

    expect(getFocusByWeekStart(result)).toEqual({ "2027-01-18": [issue.id] });
  });

  it("counts each link candidate that has an issue, once", () => {
    const linkedTask = buildTask({ issueId: issue.id });
    const unlinkedTask = buildTask();
    const context = buildRuleContext([issue, linkedTask, unlinkedTask, buildTask({ issueId: issue.id })]);

    const result = completeReview(context, { linkCandidateIds: [linkedTask.id, linkedTask.id, unlinkedTask.id] });

    expect(result.records.weeklyReviews).toMatchObject([{ linkedCount: 1 }]);
  });

  it("counts the dropped tasks and issues that were not restored", () => {
    const records = [buildTask({ status: "dropped" }), buildIssue({ status: "dropped" }), buildTask()];

    const result = completeReview(buildRuleContext(records), { droppedRecordIds: records.map(({ id }) => id) });

    expect(result.records.weeklyReviews).toMatchObject([{ droppedCount: 2 }]);
  });
});

it("findLastReview returns the review with the latest completedAt", () => {
  const latestReview = buildWeeklyReview({ completedAt: TEST_NOW });

  expect(findLastReview([buildWeeklyReview(), latestReview, buildWeeklyReview()], "2027-01-18")).toBe(latestReview);
});

it("sortByReferenceOrder keeps the reference order and appends new ids", () => {
  expect(sortByReferenceOrder(["new", "c", "a"], ["a", "b", "c"])).toEqual(["a", "c", "new"]);
});

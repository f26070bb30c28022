import { describe, expect, it } from "vitest";

import { buildFocusWeek, buildIssue } from "../../test/builders";
import { applyRule, buildRuleContext } from "../../test/ruleContext";
import { planIssueDeletion } from "./deletion";
import { planIssueDrop } from "./drops";
import { findCurrentFocusWeek, getCurrentFocusIssueIds, planFocusToggle } from "./focus";
import { planIssueAnswer } from "./issues";

const issues = [buildIssue(), buildIssue(), buildIssue()];
const [firstId, secondId, thirdId] = issues.map((issue) => issue.id);

describe("findCurrentFocusWeek", () => {
  const week = buildFocusWeek({ weekStart: "2027-01-11" });

  it.each(["2027-01-11", "2027-01-17"])("includes %s in the week", (today) => {
    expect(findCurrentFocusWeek([week], today)).toBe(week);
  });

  it.each(["2027-01-10", "2027-01-18"])("excludes %s from the week", (today) => {
    expect(findCurrentFocusWeek([week], today)).toBeUndefined();
  });

  it("prefers the latest weekStart among overlapping weeks", () => {
    expect(findCurrentFocusWeek([week, buildFocusWeek({ weekStart: "2027-01-10" })], "2027-01-12")).toBe(week);
  });
});

describe("planFocusToggle", () => {
  it("creates the current FocusWeek", () => {
    const { records } = applyRule(buildRuleContext(issues), planFocusToggle, firstId);

    expect(records.focusWeeks).toMatchObject([{ id: "focusWeek:2027-01-11", issueIds: [firstId] }]);
  });

  it("removes an issue that is in focus", () => {
    const context = buildRuleContext([...issues, buildFocusWeek({ issueIds: [firstId, secondId] })]);

    expect(getCurrentFocusIssueIds(applyRule(context, planFocusToggle, firstId))).toEqual([secondId]);
  });

  it("refuses a third issue", () => {
    const context = buildRuleContext([...issues, buildFocusWeek({ issueIds: [firstId, secondId] })]);

    expect(planFocusToggle(context, thirdId).error).toBe("focusLimit");
  });

  it("does not count an issue that is no longer open toward the limit", () => {
    const answeredIssue = buildIssue({ status: "answered" });
    const context = buildRuleContext([
      ...issues,
      answeredIssue,
      buildFocusWeek({ issueIds: [firstId, answeredIssue.id] }),
    ]);

    expect(getCurrentFocusIssueIds(applyRule(context, planFocusToggle, thirdId))).toEqual([firstId, thirdId]);
  });

  it("refuses an answered issue", () => {
    const issue = buildIssue({ status: "answered" });

    expect(planFocusToggle(buildRuleContext([issue]), issue.id).error).toBe("invalidStatus");
  });

  it("edits the existing week after weekStartDay has changed", () => {
    const context = buildRuleContext([...issues, buildFocusWeek({ issueIds: [firstId] })], { weekStartDay: 0 });

    const { records } = applyRule(context, planFocusToggle, secondId);

    expect(records.focusWeeks).toMatchObject([{ weekStart: "2027-01-11", issueIds: [firstId, secondId] }]);
  });
});

describe("removal from focus", () => {
  it.each([
    ["answer", (context) => planIssueAnswer(context, firstId, "Yes")],
    ["drop", (context) => planIssueDrop(context, firstId)],
    ["delete", (context) => planIssueDeletion(context, firstId)],
  ])("%s clears current and future weeks but not past weeks", (_action, planChanges) => {
    const weeks = ["2027-01-04", "2027-01-11", "2027-01-18"].map((weekStart) =>
      buildFocusWeek({ weekStart, issueIds: [firstId] }),
    );

    const { records } = applyRule(buildRuleContext([...issues, ...weeks]), planChanges);

    expect(records.focusWeeks.map((week) => week.issueIds)).toEqual([[firstId], [], []]);
  });
});

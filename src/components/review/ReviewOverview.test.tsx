import { act, screen } from "@testing-library/react-native";

import { buildFocusWeek, buildIssue, buildTask, buildWeeklyReview, TEST_NOW } from "../../../test/builders";
import { advanceTime, pressControl } from "../../../test/jest/interactions";
import { renderApp } from "../../../test/renderApp";
import { selectFocusIssueIds } from "../../state/focusSelectors";
import { settingsChanged } from "../../state/settingsSlice";

const issue = buildIssue({ leverage: 4 });

function renderReviewTab(records, options) {
  return renderApp({ records, initialUrl: "/review", ...options });
}

describe("the leading card", () => {
  it("shows next week's dates and what is waiting", async () => {
    await renderReviewTab([issue, buildTask(), buildTask()]);

    expect(screen.getByRole("heading", { name: "Plan 18–24 January" })).toBeOnTheScreen();
    expect(screen.getByText("2 floating tasks")).toBeOnTheScreen();
    expect(screen.getByText("1 open question")).toBeOnTheScreen();
  });

  it("follows a change of the week start day", async () => {
    const { store } = await renderReviewTab([]);

    await act(async () => store.dispatch(settingsChanged({ weekStartDay: 0 })));

    expect(screen.getByRole("heading", { name: "Plan 17–23 January" })).toBeOnTheScreen();
  });

  it("offers Review again until the reviewed week ends", async () => {
    await renderReviewTab([buildWeeklyReview({ completedAt: TEST_NOW })], { now: new Date(2027, 0, 17, 23, 59, 50) });
    expect(screen.getByRole("button", { name: "Review again" })).toBeOnTheScreen();

    await advanceTime(20_000);

    expect(screen.getByRole("button", { name: "Start review" })).toBeOnTheScreen();
  });
});

describe("the focus", () => {
  it("has a message when there is none", async () => {
    await renderReviewTab([issue]);

    expect(screen.getByText("No question is in focus right now.")).toBeOnTheScreen();
  });

  it("can be chosen when there is none", async () => {
    const { store } = await renderReviewTab([issue]);

    await pressControl("Choose a question to own");
    await pressControl(issue.question);

    expect(selectFocusIssueIds(store.getState())).toEqual([issue.id]);
  });

  it("opens its issue", async () => {
    const { getUrl } = await renderReviewTab([issue, buildFocusWeek({ issueIds: [issue.id] })]);

    await pressControl(issue.question);

    expect(getUrl()).toBe(`/issue/${issue.id}`);
  });

  it("of next week keeps its own dates under another week start day", async () => {
    const nextWeek = buildFocusWeek({ weekStart: "2027-01-18", issueIds: [issue.id] });

    await renderReviewTab([issue, nextWeek], { settings: { weekStartDay: 0 } });

    expect(screen.getByRole("heading", { name: "Next week · 18–24 January" })).toBeOnTheScreen();
  });
});

describe("the week chart", () => {
  const buildDoneTasks = (length, issueId) =>
    Array.from({ length }, () => buildTask({ issueId, status: "done", doneAt: TEST_NOW }));
  const tasks = [...buildDoneTasks(7, issue.id), ...buildDoneTasks(5, null)];
  const records = [issue, buildFocusWeek({ issueIds: [issue.id] }), ...tasks];

  it.each([
    ["en", "12 moves done, 7 for your focus"],
    ["ja", "12件完了、うち7件がフォーカス"],
  ])("states the totals in %s", async (language, expectedText) => {
    await renderReviewTab(records, { settings: { language } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ["en", "Leverage 4 of 5: 7 moves done, 7 for your focus", "No question: 5 moves done"],
    ["ja", "影響度 5段階中4：7件完了、うち7件がフォーカス", "問いなし：5件完了"],
  ])("has a text equivalent of its bars in %s", async (language, linkedName, unlinkedName) => {
    await renderReviewTab(records, { settings: { language } });

    expect(screen.getByRole("img", { name: linkedName })).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: unlinkedName })).toBeOnTheScreen();
  });

  it("does not mention the focus when no task belongs to it", async () => {
    await renderReviewTab([issue, ...tasks]);

    expect(screen.getByText("12 moves done")).toBeOnTheScreen();
  });

  it("is empty in the following week", async () => {
    await renderReviewTab(records, { now: new Date(2027, 0, 18, 9) });

    expect(screen.getByText("Moves you finish this week will gather here.")).toBeOnTheScreen();
  });
});

describe("the history", () => {
  it("shows the date and counts of the last review", async () => {
    await renderReviewTab([buildWeeklyReview({ completedAt: TEST_NOW, linkedCount: 3, droppedCount: 1 })]);

    expect(screen.getByText("12 Jan 2027")).toBeOnTheScreen();
    expect(screen.getByText("3 linked, 1 dropped")).toBeOnTheScreen();
  });

  it.each([
    ["Completed", "/completed"],
    ["Dropped log", "/dropped"],
  ])("links to %s", async (name, expectedUrl) => {
    const { getUrl } = await renderReviewTab([]);

    await pressControl(name);

    expect(getUrl()).toBe(expectedUrl);
  });
});

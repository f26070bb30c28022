import { fireEvent, screen } from "@testing-library/react-native";

import { buildFocusWeek, buildIssue, buildTask } from "../../../../test/builders";
import { finishAnimations, pressControl } from "../../../../test/jest/interactions";
import { setWindowSize } from "../../../../test/jest/layout";
import { renderApp } from "../../../../test/renderApp";

const parent = buildIssue({ question: "Parent?" });
const child = buildIssue({ question: "Child?", parentId: parent.id });
const other = buildIssue({ question: "Other?" });

function renderIssues(records, language = "en") {
  return renderApp({ records, settings: { language }, initialUrl: "/issues" });
}

function getRow({ question }) {
  return screen.getByRole("button", { name: question });
}

function listQuestions() {
  return screen.getAllByText(/^\w+\?$/).map((text) => text.props.children);
}

describe("Open", () => {
  it("links from the empty state to a new issue", async () => {
    const { getUrl } = await renderIssues([]);

    await pressControl("New issue");

    expect(getUrl()).toBe("/issue-editor");
  });

  it("sorts by leverage and nests sub-issues", async () => {
    await renderIssues([parent, { ...child, leverage: 5 }, { ...other, leverage: 4 }]);

    expect(listQuestions()).toEqual(["Other?", "Parent?", "Child?"]);
  });

  it("pins a focus issue with its subtree", async () => {
    await renderIssues([parent, child, { ...other, leverage: 5 }, buildFocusWeek({ issueIds: [parent.id] })]);

    expect(listQuestions()).toEqual(["Parent?", "Child?", "Other?"]);
    expect(screen.getByText("1 / 2")).toBeOnTheScreen();
  });

  it("labels a pinned sub-issue with its focus, leverage, task count and parent", async () => {
    await renderIssues([parent, child, buildTask({ issueId: child.id }), buildFocusWeek({ issueIds: [child.id] })]);

    expect(getRow(child)).toHaveAccessibleName(
      "Child?, Focus this week, Leverage 3 of 5, 1 open move, Under “Parent?”",
    );
  });

  it.each([
    ["en", 0, "No next move"],
    ["en", 2, "2 open moves"],
    ["ja", 0, "次の一手がありません"],
    ["ja", 1, "残りのタスク 1件"],
  ])("in %s describes %i open tasks as %s", async (language, length, expected) => {
    const openTasks = Array.from({ length }, () => buildTask({ issueId: parent.id }));

    await renderIssues([parent, buildTask({ issueId: parent.id, status: "done" }), ...openTasks], language);

    expect(getRow(parent)).toHaveTextContent(expected, { exact: false });
  });

  it("marks next week's focus", async () => {
    await renderIssues([parent, buildFocusWeek({ weekStart: "2027-01-18", issueIds: [parent.id] })]);

    expect(getRow(parent)).toHaveTextContent(/Next week’s focus/);
  });

  it("tags an example", async () => {
    await renderIssues([{ ...parent, isExample: true }]);

    expect(getRow(parent)).toHaveTextContent(/Example/);
  });

  it("keeps an issue collapsed after a restart", async () => {
    const { restartApp } = await renderIssues([parent, child]);
    await pressControl("Hide sub-issues: Parent?");

    await restartApp();

    expect(listQuestions()).toEqual(["Parent?"]);
  });

  it("expands a collapsed issue that enters focus", async () => {
    await renderIssues([parent, child]);
    await pressControl("Hide sub-issues: Parent?");

    fireEvent(getRow(parent), "accessibilityAction", { nativeEvent: { actionName: "Focus this week" } });
    await finishAnimations();

    expect(getRow(child)).toBeOnTheScreen();
  });

  it("shows a sub-issue that was added to a collapsed issue", async () => {
    await renderIssues([parent, child]);
    await pressControl("Hide sub-issues: Parent?");

    await pressControl("Add to “Parent?”");
    await pressControl("Sub-issue", "menuitem");
    fireEvent.changeText(screen.getByLabelText("Question"), "Added?");
    await pressControl("Save");

    expect(listQuestions().sort()).toEqual(["Added?", "Child?", "Parent?"]);
  });

  it("adds a task from the + menu", async () => {
    const { getUrl } = await renderIssues([parent]);

    await pressControl("Add to “Parent?”");
    await pressControl("Task", "menuitem");

    expect(getUrl()).toBe(`/task-editor?issueId=${parent.id}`);
  });

  it("disables Sub-issue at level 3 and gives the reason", async () => {
    await renderIssues([parent, child, buildIssue({ question: "Grandchild?", parentId: child.id })]);

    await pressControl("Add to “Grandchild?”");

    expect(screen.getByRole("menuitem", { name: "Sub-issue", disabled: true })).toHaveTextContent(/three levels/);
  });

  it("saves the order that Move up sets", async () => {
    const { restartApp } = await renderIssues([parent, other]);
    fireEvent(getRow(other), "longPress");
    await finishAnimations();

    await pressControl("Move up", "menuitem");
    await restartApp();

    expect(listQuestions()).toEqual(["Other?", "Parent?"]);
  });

  it("offers no move across a difference in leverage", async () => {
    await renderIssues([buildIssue({ leverage: 5 }), parent, other]);

    const actionLabels = getRow(parent).props.accessibilityActions.map((action) => action.label);

    expect(actionLabels).toEqual(["Focus this week", "Mark answered", "Edit", "Move down", "Drop", "Delete"]);
  });

  it("mounts only the rows near the viewport", async () => {
    await renderIssues(Array.from({ length: 1000 }, (_, index) => buildIssue({ question: `Question${index}?` })));

    expect(listQuestions().length).toBeLessThan(40);
  });

  it("marks the row that the detail pane shows", async () => {
    setWindowSize({ width: 1280 });
    await renderIssues([parent, other]);

    await pressControl("Other?");

    expect([parent, other].map((issue) => getRow(issue).props["aria-current"])).toEqual([false, true]);
  });
});

describe("Answered", () => {
  it("has an empty state", async () => {
    await renderIssues([parent]);

    await pressControl("Answered", "tab");

    expect(screen.getByText("No answers yet")).toBeOnTheScreen();
  });

  it("lists the most recent answer first", async () => {
    const answer = { status: "answered", conclusion: "Yes." };
    await renderIssues([
      buildIssue({ ...answer, question: "Earlier?", answeredAt: "2026-12-04T12:00:00.000Z" }),
      buildIssue({ ...answer, question: "Later?", answeredAt: "2027-01-08T12:00:00.000Z" }),
    ]);

    await pressControl("Answered", "tab");

    expect(listQuestions()).toEqual(["Later?", "Earlier?"]);
  });
});

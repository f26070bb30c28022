import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildIssue, buildTask, buildTombstone } from "../../../../test/builders";
import { enterText, finishAnimations, pressControl } from "../../../../test/jest/interactions";
import { receiveRecords } from "../../../../test/jest/remoteChanges";
import { renderApp } from "../../../../test/renderApp";
import { selectIssues, selectTask } from "../../../state/recordSelectors";

const QUESTION_HINT = "Try it as a question, ending in “?”";
const issue = buildIssue({ question: "Why do they leave?", hypothesis: "The price." });
const child = buildIssue({ question: "Which step is hard?", parentId: issue.id });
const other = buildIssue({ question: "カフェの売上は？" });

async function renderEditor(query = "", records = [], language = "en") {
  const app = await renderApp({ records, settings: { language }, initialUrl: `/issue-editor?${query}` });
  return { ...app, getIssues: () => selectIssues(app.store.getState()) };
}

describe("a new issue", () => {
  it("is saved with every field", async () => {
    const { getIssues } = await renderEditor("", [issue]);
    await enterText("Question", " Is it the importer? ");
    await enterText("Hypothesis", "It is hidden.");
    await pressControl("Raise leverage");
    await pressControl("Parent issue: None");
    await pressControl(issue.question);

    await pressControl("Save");

    const expected = { question: "Is it the importer?", hypothesis: "It is hidden.", leverage: 4, parentId: issue.id };
    expect(getIssues()).toMatchObject([issue, expected]);
  });

  it("is created once by a double tap on Save", async () => {
    const { getIssues } = await renderEditor();
    await enterText("Question", "Why now?");

    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await pressControl("Save");

    expect(getIssues()).toHaveLength(1);
  });

  it("takes the title of a task and links that task", async () => {
    const task = buildTask({ title: "Call supplier about delays" });
    const { store, getIssues } = await renderEditor(`fromTaskId=${task.id}`, [task]);

    await pressControl("Save");

    expect(getIssues()).toMatchObject([{ id: selectTask(store.getState(), task.id).issueId, question: task.title }]);
  });

  it("becomes a root issue if its parent was deleted elsewhere", async () => {
    const { store, getIssues } = await renderEditor(`parentId=${issue.id}`, [issue]);
    await enterText("Question", "Why now?");
    await receiveRecords(store, buildTombstone({ type: "issue", id: issue.id }));

    await pressControl("Save");

    expect(getIssues()).toMatchObject([{ question: "Why now?", parentId: null }]);
  });

  it("is refused at level 4, with the reason and its text intact", async () => {
    const grandchild = buildIssue({ parentId: child.id });
    await renderEditor(`parentId=${grandchild.id}`, [issue, child, grandchild]);
    await enterText("Question", "Why now?");

    await pressControl("Save");

    expect(screen.getByText("Issues go three levels deep at most.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Question")).toHaveDisplayValue("Why now?");
  });
});

describe("validation", () => {
  it.each([
    ["Call supplier", 1],
    ["Why now? ", 0],
    ["なぜ今か？", 0],
  ])("for the question “%s” shows %i hints", async (question, expectedCount) => {
    await renderEditor();

    await enterText("Question", question);

    expect(screen.queryAllByText(QUESTION_HINT)).toHaveLength(expectedCount);
  });

  it.each([
    ["en", "Question", "Save", "Use at least 3 characters."],
    ["ja", "問い", "保存", "3文字以上で入力してください。"],
  ])("in %s refuses 𠮷？ as two characters", async (language, fieldLabel, saveLabel, expectedMessage) => {
    const { getIssues } = await renderEditor("", [], language);
    await enterText(fieldLabel, "𠮷？");

    await pressControl(saveLabel);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getIssues()).toEqual([]);
  });

  it.each([
    ["Question", 200],
    ["Hypothesis", 1000],
  ])("disables Save while %s exceeds %i characters", async (label, maxLength) => {
    await renderEditor(`id=${issue.id}`, [issue]);

    await enterText(label, "あ".repeat(maxLength + 1));

    expect(screen.getByText(`${maxLength + 1} / ${maxLength}`)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });
});

describe("an existing issue", () => {
  it("keeps the typed text through a sync and saves only the changed field", async () => {
    const { store, getIssues } = await renderEditor(`id=${issue.id}`, [issue]);
    await enterText("Question", "Mine?");
    await receiveRecords(store, { ...issue, question: "Theirs?", hypothesis: "Theirs.", leverage: 5 });

    await pressControl("Save");

    expect(getIssues()).toMatchObject([{ question: "Mine?", hypothesis: "Theirs.", leverage: 5 }]);
  });

  it("is saved as a new issue after it was deleted elsewhere", async () => {
    const { store, getIssues } = await renderEditor(`id=${issue.id}`, [issue]);
    await enterText("Question", "Mine?");
    await receiveRecords(store, buildTombstone({ type: "issue", id: issue.id }));

    await pressControl("Save as a new issue");

    expect(getIssues()).toMatchObject([{ question: "Mine?", hypothesis: "The price." }]);
    expect(getIssues()[0].id).not.toBe(issue.id);
  });

  it("shows the not-found state for an unknown id", async () => {
    await renderEditor(`id=${issue.id}`);

    expect(screen.getByText("This issue isn’t here")).toBeOnTheScreen();
  });

  it("discards the edit on Cancel without asking", async () => {
    const { getIssues, getUrl } = await renderEditor(`id=${issue.id}`, [issue]);
    await enterText("Question", "Mine?");

    await pressControl("Cancel");

    expect([getUrl(), getIssues()]).toEqual(["/", [issue]]);
  });

  it("asks before Back discards the edit", async () => {
    await renderEditor(`id=${issue.id}`, [issue]);
    await enterText("Question", "Mine?");

    act(() => router.back());
    await finishAnimations();

    expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
  });
});

describe("the parent picker", () => {
  async function openPicker(query, records) {
    const editor = await renderEditor(query, records);
    await pressControl(/^Parent issue/);
    return editor;
  }

  it("disables the issue and its sub-issues, with the reason", async () => {
    await openPicker(`id=${issue.id}`, [issue, child, other]);

    const disabledRows = screen.getAllByRole("button", { name: /can’t go under itself/, disabled: true });

    expect(disabledRows.map((row) => row.props.accessibilityLabel)).toEqual([issue.question, child.question]);
  });

  it("disables a parent that would put a sub-issue at level 4", async () => {
    const otherChild = buildIssue({ parentId: other.id });

    await openPicker(`id=${issue.id}`, [issue, child, other, otherChild]);

    expect(screen.getByRole("button", { name: otherChild.question, disabled: true })).toHaveTextContent(/three levels/);
  });

  it("moves a sub-issue to the top level with None", async () => {
    const { getIssues } = await openPicker(`id=${child.id}`, [issue, child]);

    await pressControl("None");
    await pressControl("Save");

    expect(getIssues().map(({ parentId }) => parentId)).toEqual([null, null]);
  });

  it("is empty without open issues", async () => {
    await openPicker("", [buildIssue({ status: "answered", conclusion: "Yes." }), buildIssue({ status: "dropped" })]);

    expect(screen.getByText("No open questions")).toBeOnTheScreen();
  });

  it("finds katakana with a hiragana filter", async () => {
    await openPicker("", [issue, other]);

    await enterText("Filter questions", "かふぇ");

    expect(screen.getByRole("button", { name: other.question })).toBeOnTheScreen();
    expect(screen.queryByText(issue.question)).toBeNull();
  });

  it("says when no question matches", async () => {
    await openPicker("", [issue]);

    await enterText("Filter questions", "podcast");

    expect(screen.getByText("No question matches")).toBeOnTheScreen();
  });
});

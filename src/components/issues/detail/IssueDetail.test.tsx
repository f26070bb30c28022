import { screen } from "@testing-library/react-native";
import { Share } from "react-native";

import { buildFocusWeek, buildIssue, buildTask, buildTombstone, TEST_NOW } from "../../../../test/builders";
import { pressControl } from "../../../../test/jest/interactions";
import { setWindowSize } from "../../../../test/jest/layout";
import { receiveRecords } from "../../../../test/jest/remoteChanges";
import { renderApp } from "../../../../test/renderApp";
import { saveTextFile } from "../../../platform/files";
import { selectIssue, selectTask } from "../../../state/recordSelectors";

jest.mock("../../../platform/files");

const issue = buildIssue({ question: "Why do they leave?", hypothesis: "The price." });
const answeredIssue = { ...issue, status: "answered", conclusion: "The setup.", answeredAt: TEST_NOW };
const root = buildIssue({ question: "How do we grow?" });

function renderDetail(records, language = "en") {
  return renderApp({ records, settings: { language }, initialUrl: `/issue/${issue.id}` });
}

async function selectAction(label, menuLabel = "More actions") {
  await pressControl(menuLabel);
  await pressControl(label, "menuitem");
}

describe("an open issue", () => {
  it("lists open tasks before done tasks and omits dropped ones", async () => {
    const tasks = ["done", "dropped", "open"].map((status) =>
      buildTask({ issueId: issue.id, status, title: `${status} task` }),
    );

    await renderDetail([issue, ...tasks]);

    expect(screen.getAllByText(/^\w+ task$/).map((text) => text.props.children)).toEqual(["open task", "done task"]);
  });

  it("mounts only the task rows near the viewport", async () => {
    await renderDetail([issue, ...Array.from({ length: 1000 }, () => buildTask({ issueId: issue.id }))]);

    expect(screen.getAllByRole("checkbox").length).toBeLessThan(40);
  });

  it("takes its leverage from the menu of the leverage chip", async () => {
    const { store } = await renderDetail([issue]);

    await selectAction("×5 Changes everything", "Leverage ×3");

    expect(selectIssue(store.getState(), issue.id).leverage).toBe(5);
  });

  it("shows the finding of a done task", async () => {
    await renderDetail([issue, buildTask({ issueId: issue.id, status: "done", note: "9 of 14 gave up." })]);

    expect(screen.getByText("9 of 14 gave up.")).toBeOnTheScreen();
  });

  it("restores Today when a second tap reopens a task", async () => {
    const task = buildTask({ issueId: issue.id, title: "Ask five", today: true });
    const { store } = await renderDetail([issue, task, buildTask({ issueId: issue.id })]);
    await pressControl(/Ask five/, "checkbox");

    await pressControl(/Ask five/, "checkbox");

    expect(selectTask(store.getState(), task.id)).toMatchObject({ status: "open", today: true });
  });

  it.each([
    ["Add a task that tests it", `/task-editor?issueId=${issue.id}`],
    ["Add a sub-issue", `/issue-editor?parentId=${issue.id}`],
    ["Add your best guess so far", `/issue-editor?id=${issue.id}&field=hypothesis`],
  ])("offers “%s” while it is empty", async (label, expectedUrl) => {
    const { getUrl } = await renderDetail([{ ...issue, hypothesis: "" }]);

    await pressControl(label);

    expect(getUrl()).toBe(expectedUrl);
  });

  it("offers no sub-issue at level 3", async () => {
    const parent = buildIssue({ parentId: root.id });

    await renderDetail([root, parent, { ...issue, parentId: parent.id }]);

    expect(screen.queryByText("Add a sub-issue")).toBeNull();
  });

  it("links to its parent", async () => {
    const { getUrl } = await renderDetail([root, { ...issue, parentId: root.id }]);

    await pressControl("Parent issue: How do we grow?");

    expect(getUrl()).toBe(`/issue/${root.id}`);
  });

  it("enters this week's focus", async () => {
    await renderDetail([issue]);

    await pressControl("Focus this week", "switch");

    expect(screen.getByRole("switch", { name: "Focus this week" })).toBeChecked();
  });

  it("is refused as a third focus issue, with a notice", async () => {
    const other = buildIssue();
    await renderDetail([issue, root, other, buildFocusWeek({ issueIds: [root.id, other.id] })]);

    await pressControl("Focus this week", "switch");

    expect(screen.getByRole("switch", { name: "Focus this week" })).not.toBeChecked();
    expect(screen.getByText("Two questions a week at most. Unstar one first.")).toBeOnTheScreen();
  });
});

describe("an answered issue", () => {
  it("shows its date, and its hypothesis together with a different conclusion", async () => {
    await renderDetail([answeredIssue]);

    expect(screen.getAllByText(/^(Answered 12 Jan 2027|The price\.|The setup\.)$/)).toHaveLength(3);
  });

  it("shows a conclusion that equals the hypothesis once", async () => {
    await renderDetail([{ ...answeredIssue, conclusion: "The price." }]);

    expect(screen.getAllByText("The price.")).toHaveLength(1);
  });

  it.each([
    ["en", "Reopen", "Previous conclusion"],
    ["ja", "検証中に戻す", "前回の結論"],
  ])("keeps its conclusion when reopened in %s", async (language, reopenLabel, expectedLabel) => {
    await renderDetail([answeredIssue], language);

    await pressControl(reopenLabel);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByText("The setup.")).toBeOnTheScreen();
  });

  it("is answered again after Drop and Restore", async () => {
    await renderDetail([answeredIssue]);
    await selectAction("Drop");

    await pressControl("Restore");

    expect(screen.getByRole("button", { name: "Reopen" })).toBeOnTheScreen();
  });
});

describe("deletion", () => {
  it.each([
    ["a root issue", null, /Its sub-issue moves to the top level\. Its 2 tasks are kept/],
    ["a sub-issue", root.id, /Its sub-issue moves under “How do we grow\?”\. Its 2 tasks move to “How do we grow\?”/],
  ])("states what happens to the children of %s", async (_kind, parentId, expectedMessage) => {
    const tasks = [buildTask({ issueId: issue.id }), buildTask({ issueId: issue.id })];
    await renderDetail([root, { ...issue, parentId }, buildIssue({ parentId: issue.id }), ...tasks]);

    await selectAction("Delete");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("changes nothing on Cancel", async () => {
    const { store } = await renderDetail([issue]);
    await selectAction("Delete");

    await pressControl("Cancel");

    expect(selectIssue(store.getState(), issue.id)).toEqual(issue);
  });

  it.each([390, 1280])("closes Issue Detail at %i pt", async (width) => {
    setWindowSize({ width });
    const { getUrl } = await renderApp({ records: [issue], initialUrl: "/issues" });
    await pressControl(issue.question);
    await selectAction("Delete");

    await pressControl("Delete");

    expect(getUrl()).toBe("/issues");
    expect(screen.queryByText(issue.question)).toBeNull();
  });

  it("shows the not-found state when a sync deletes the issue", async () => {
    const { store } = await renderDetail([issue]);

    await receiveRecords(store, buildTombstone({ type: "issue", id: issue.id }));

    expect(screen.getByText("This issue isn’t here")).toBeOnTheScreen();
  });
});

describe("Share as memo", () => {
  beforeEach(() => {
    jest.spyOn(Share, "share").mockReset().mockResolvedValue({ action: "sharedAction" });
  });

  it.each([
    ["en", "More actions", "Share as memo", "Open · Leverage ×3\n\n## Hypothesis"],
    ["ja", "その他の操作", "検討メモを共有", "検証中 · 影響度 ×3\n\n## 仮説"],
  ])("passes Markdown in %s to the share sheet", async (language, menuLabel, label, expectedText) => {
    await renderDetail([issue], language);

    await selectAction(label, menuLabel);

    expect(Share.share).toHaveBeenCalledWith(
      { message: `# Why do they leave?\n\n${expectedText}\n\nThe price.\n`, title: issue.question },
      { subject: issue.question },
    );
  });

  it("shares a very long memo as a file", async () => {
    const note = "a".repeat(1000);
    await renderDetail([
      issue,
      ...Array.from({ length: 60 }, () => buildTask({ issueId: issue.id, status: "done", note })),
    ]);

    await selectAction("Share as memo");

    expect(saveTextFile).toHaveBeenCalledWith(expect.objectContaining({ fileName: "toido-why-do-they-leave.md" }));
  });

  it("reports a share sheet that fails", async () => {
    jest.mocked(Share.share).mockRejectedValue(new Error("No activity can handle the intent"));
    await renderDetail([issue]);

    await selectAction("Share as memo");

    expect(screen.getByText("Couldn’t share the memo. Try again.")).toBeOnTheScreen();
  });
});

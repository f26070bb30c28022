import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildIssue, buildTask, generateTestId, TEST_NOW } from "../../../test/builders";
import { enterText, finishAnimations, pressControl } from "../../../test/jest/interactions";
import { toggleTask } from "../../../test/jest/taskRows";
import { renderApp } from "../../../test/renderApp";
import { selectTasks } from "../../state/recordSelectors";
import { deleteTask, updateTask } from "../../state/taskThunks";

const issue = buildIssue({ changePromptShown: true });
const task = buildTask({ title: "Draft survey", issueId: issue.id });

async function renderEditor(query, records = [issue, task]) {
  const app = await renderApp({ records, initialUrl: `/task-editor${query}` });
  return { ...app, getTasks: () => selectTasks(app.store.getState()) };
}

describe("a new task", () => {
  it("is saved with every field", async () => {
    const { getTasks } = await renderEditor("", [issue]);
    await enterText("Title", "Call Aiko");
    await pressControl("Issue: No question yet");
    await pressControl(issue.question);
    fireEvent(screen.getByRole("switch", { name: "Today" }), "valueChange", true);
    await enterText("Note", "After lunch");

    await pressControl("Save");

    expect(getTasks()).toMatchObject([{ title: "Call Aiko", issueId: issue.id, today: true, note: "After lunch" }]);
  });

  it("is saved by Enter in the title, with the issue and Today flag of the route", async () => {
    const { getTasks, getUrl } = await renderEditor(`?issueId=${issue.id}&today=true`, [issue]);
    await enterText("Title", "Call Aiko");

    fireEvent(screen.getByLabelText("Title"), "submitEditing");
    await finishAnimations();

    expect(getTasks()).toMatchObject([{ title: "Call Aiko", issueId: issue.id, today: true }]);
    expect(getUrl()).not.toContain("task-editor");
  });

  it("is created once on a double tap", async () => {
    const { getTasks } = await renderEditor("", []);
    await enterText("Title", "Call Aiko");

    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await pressControl("Save");

    expect(getTasks()).toHaveLength(1);
  });

  it("requires a title", async () => {
    const { getTasks } = await renderEditor("", []);

    await pressControl("Save");

    expect(screen.getByText("Fill this in to continue.")).toBeOnTheScreen();
    expect(getTasks()).toEqual([]);
  });

  it.each([
    ["Title", 200],
    ["Note", 1000],
  ])("disables Save while %s exceeds %d characters", async (label, maxLength) => {
    await renderEditor("");

    await enterText(label, "あ".repeat(maxLength + 1));

    expect(screen.getByText(`${maxLength + 1} / ${maxLength}`)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });
});

describe("an existing task", () => {
  it("keeps its values on Cancel", async () => {
    const { getTasks, getUrl } = await renderEditor(`?id=${task.id}`);
    await enterText("Title", "Changed");

    await pressControl("Cancel");

    expect(getTasks()).toEqual([task]);
    expect(getUrl()).not.toContain("task-editor");
  });

  it("asks before Back discards an edit", async () => {
    await renderEditor(`?id=${task.id}`);
    await enterText("Title", "Changed");

    act(() => router.back());
    await finishAnimations();

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("keeps both the draft and a concurrent change to another field", async () => {
    const { store, getTasks } = await renderEditor(`?id=${task.id}`);
    await enterText("Note", "Local note");

    await act(async () => store.dispatch(updateTask(task.id, { title: "Remote title", note: "Remote note" })));
    await pressControl("Save");

    expect(getTasks()).toMatchObject([{ title: "Remote title", note: "Local note" }]);
  });

  it("is saved as a new task after a deletion elsewhere", async () => {
    const { store, getTasks } = await renderEditor(`?id=${task.id}`);
    await enterText("Note", "Local note");

    await act(async () => store.dispatch(deleteTask(task.id)));
    await pressControl("Save as a new task");

    expect(getTasks()).toMatchObject([{ title: "Draft survey", note: "Local note", issueId: issue.id }]);
    expect(getTasks()[0].id).not.toBe(task.id);
  });

  it("is dropped with its edits", async () => {
    const { getTasks } = await renderEditor(`?id=${task.id}`);
    await enterText("Note", "Not needed");

    await pressControl("Drop");

    expect(getTasks()).toMatchObject([{ status: "dropped", note: "Not needed" }]);
  });

  it("is deleted only after a confirmation", async () => {
    const { getTasks, getUrl } = await renderEditor(`?id=${task.id}`);

    await pressControl("Delete");
    expect(getTasks()).toEqual([task]);

    await pressControl("Delete");
    expect(getTasks()).toEqual([]);
    expect(getUrl()).not.toContain("task-editor");
  });

  it.each([
    ["Reopen", { status: "done", doneAt: TEST_NOW }],
    ["Restore", { status: "dropped", statusBeforeDrop: "open" }],
  ])("is open again after %s", async (buttonName, overrides) => {
    const { getTasks } = await renderEditor(`?id=${task.id}`, [issue, { ...task, ...overrides }]);

    await pressControl(buttonName);

    expect(getTasks()).toMatchObject([{ status: "open" }]);
  });

  it("explains an unknown id", async () => {
    await renderEditor(`?id=${generateTestId()}`);

    expect(screen.getByText("This task isn’t here")).toBeOnTheScreen();
  });
});

describe('"Add finding"', () => {
  it("focuses the Finding field", async () => {
    await renderApp({ records: [issue, task] });
    await toggleTask("Draft survey");

    await pressControl("Add finding");

    expect(screen.getByLabelText("Finding").props.autoFocus).toBe(true);
  });

  it("edits the note of the completed task", async () => {
    const { store } = await renderApp({ records: [issue, task] });
    await toggleTask("Draft survey");

    await pressControl("Add finding");
    await enterText("Finding", "9 of 14 never imported");
    await pressControl("Save");

    expect(selectTasks(store.getState())).toMatchObject([{ status: "done", note: "9 of 14 never imported" }]);
  });

  it("keeps the draft of an editor that is already open", async () => {
    await renderApp({ records: [issue, task] });
    await toggleTask("Draft survey");
    await pressControl("New");
    await enterText("Title", "Unsaved");

    await pressControl("Add finding");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Draft survey");
    await pressControl("Cancel");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Unsaved");
  });
});

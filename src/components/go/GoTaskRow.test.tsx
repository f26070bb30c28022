import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildIssue, buildTask } from "../../../test/builders";
import { swipeRow } from "../../../test/jest/gestures";
import { advanceTime, finishAnimations, pressControl } from "../../../test/jest/interactions";
import { setWindowSize } from "../../../test/jest/layout";
import { listTaskTitles, openTaskMenu, selectTaskMenuItem, toggleTask } from "../../../test/jest/taskRows";
import { renderApp } from "../../../test/renderApp";
import { playHaptic } from "../../platform/haptics";
import { selectTask } from "../../state/recordSelectors";
import { deleteTask, updateTask } from "../../state/taskThunks";

jest.mock("../../platform/haptics");

const PROMPT_TITLE = "Did the question change?";
const issue = buildIssue({ question: "Why churn?" });
const [first, second, third] = ["First", "Second", "Third"].map((title) =>
  buildTask({ title, issueId: issue.id, today: title !== "Third" }),
);
const records = [issue, first, second, third];

describe("completion", () => {
  it("saves at once, with a light haptic", async () => {
    const { store } = await renderApp({ records });

    await toggleTask("First");

    expect(selectTask(store.getState(), first.id)).toMatchObject({ status: "done", today: false });
    expect(playHaptic).toHaveBeenLastCalledWith("light");
  });

  it("keeps done rows in position until 1.2 s after the last completion", async () => {
    await renderApp({ records });
    await toggleTask("First");
    await toggleTask("Second");

    await advanceTime(599);
    expect(listTaskTitles()).toEqual(["First", "Second", "Third"]);

    await advanceTime(1);
    expect(listTaskTitles()).toEqual(["Third"]);
  });

  it("shows other changes while a done row is kept", async () => {
    const { store } = await renderApp({ records });
    await toggleTask("First");

    await act(async () => {
      store.dispatch(updateTask(first.id, { title: "Renamed" }));
      store.dispatch(deleteTask(second.id));
    });

    expect(listTaskTitles()).toEqual(["Renamed", "Third"]);
  });

  it.each([
    ["a second tap", () => toggleTask("First")],
    ["Undo", () => pressControl("Undo")],
  ])("reopens the task with its Today flag on %s", async (_name, reopenTask) => {
    const { store } = await renderApp({ records });
    await toggleTask("First");

    await reopenTask();

    expect(selectTask(store.getState(), first.id)).toMatchObject({ status: "open", today: true });
  });

  it("renders no other row again", async () => {
    await renderApp({ records });
    // AppText creates its style array in every render.
    const { style } = screen.getByText("Second").props;

    await toggleTask("First");

    expect(screen.getByText("Second").props.style).toBe(style);
  });

  it("offers no finding for an unlinked task", async () => {
    await renderApp({ records: [buildTask({ title: "Unlinked" })] });

    await toggleTask("Unlinked");

    expect(screen.getByText("Done: “Unlinked”")).toBeOnTheScreen();
    expect(screen.queryByText("Add finding")).toBeNull();
  });
});

describe("swipes", () => {
  it("toggles Today on a swipe to the right", async () => {
    await renderApp({ records });

    await swipeRow(screen.getByText("First"), "right");

    expect(listTaskTitles()).toEqual(["Second", "First", "Third"]);
  });

  it("drops on a swipe to the left", async () => {
    await renderApp({ records });

    await swipeRow(screen.getByText("First"), "left");

    expect(listTaskTitles()).toEqual(["Second", "Third"]);
  });

  it("restores a dropped task on Undo", async () => {
    await renderApp({ records });
    await swipeRow(screen.getByText("First"), "left");

    await pressControl("Undo");

    expect(listTaskTitles()).toEqual(["First", "Second", "Third"]);
  });
});

describe("change prompt", () => {
  it("closes on Undo", async () => {
    await renderApp({ records: [issue, first] });
    await toggleTask("First");

    await pressControl("Undo");

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it('is hidden until the editor of "Add finding" closes', async () => {
    await renderApp({ records: [issue, first] });
    await toggleTask("First");

    await pressControl("Add finding");
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();

    await pressControl("Save");
    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  it("opens after a drop in the task editor", async () => {
    const { getUrl } = await renderApp({ records: [issue, first, buildTask({ issueId: issue.id, status: "done" })] });
    await pressControl("First");

    await pressControl("Drop");

    expect(getUrl()).toBe("/");
    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  it("opens when a drop leaves only done tasks", async () => {
    await renderApp({ records: [issue, first, buildTask({ issueId: issue.id, status: "done" })] });

    await swipeRow(screen.getByText("First"), "left");

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });
});

describe("menus", () => {
  it("moves a task among rows of equal rank", async () => {
    await renderApp({ records });

    await selectTaskMenuItem("Second", "Move up");

    expect(listTaskTitles()).toEqual(["Second", "First", "Third"]);
  });

  it("offers no move out of the section", async () => {
    await renderApp({ records });

    await openTaskMenu("Second");

    expect(screen.getByRole("menuitem", { name: "Move up" })).toBeOnTheScreen();
    expect(screen.queryByRole("menuitem", { name: "Move down" })).toBeNull();
  });

  it.each([
    ["Task", first, `/task-editor?issueId=${issue.id}`],
    ["Sub-issue", first, `/issue-editor?parentId=${issue.id}`],
    ["New issue from this", { ...first, issueId: null }, `/issue-editor?fromTaskId=${first.id}`],
  ])('opens an editor from "+" with %s', async (itemName, task, expectedUrl) => {
    const { getUrl } = await renderApp({ records: [issue, task] });

    await pressControl("Add next to: First");
    await pressControl(itemName, "menuitem");

    expect(getUrl()).toBe(expectedUrl);
  });
});

describe("question line", () => {
  it("opens the issue", async () => {
    const { getUrl } = await renderApp({ records: [issue, first] });

    await pressControl("Open question: Why churn?");

    expect(getUrl()).toBe(`/issue/${issue.id}`);
  });

  it("tags an answered issue", async () => {
    await renderApp({ records: [{ ...issue, status: "answered", conclusion: "Price." }, first] });

    expect(screen.getByText("question answered")).toBeOnTheScreen();
  });

  it("asks for a question when the issue is dropped", async () => {
    await renderApp({ records: [{ ...issue, status: "dropped" }, first] });

    expect(screen.getByText("What's the question?")).toBeOnTheScreen();
  });
});

describe("accessibility", () => {
  it("offers Done, Today and Drop as accessibility actions", async () => {
    await renderApp({ records });

    const { accessibilityActions } = screen.getByRole("button", { name: "Third" }).props;

    expect(accessibilityActions.map(({ label }) => label)).toEqual(
      expect.arrayContaining(["Mark done", "Do today", "Drop"]),
    );
  });

  it("runs an accessibility action", async () => {
    const { store } = await renderApp({ records });

    fireEvent(screen.getByText("Third"), "accessibilityAction", { nativeEvent: { actionName: "Do today" } });
    await finishAnimations();

    expect(selectTask(store.getState(), third.id).today).toBe(true);
  });

  it("opens the Japanese change prompt with three separate buttons", async () => {
    await renderApp({ records: [issue, first], settings: { language: "ja" } });

    await pressControl("完了にする：First、問い「Why churn?」", "checkbox");

    expect(screen.getAllByRole("button", { name: /^(結論を書く|問いを見直す|今はまだ)$/ })).toHaveLength(3);
  });

  it.each([2, 3.1])("keeps every control and a 200-character title at font scale %d", async (fontScale) => {
    const title = "あ".repeat(200);
    setWindowSize({ width: 320, fontScale });

    await renderApp({ records: [issue, { ...first, title }], settings: { language: "ja" } });

    expect(screen.getByText(title).props.numberOfLines).toBeUndefined();
    expect(screen.getByRole("checkbox")).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /の並びに追加$|^問いを開く/ })).toHaveLength(2);
  });
});

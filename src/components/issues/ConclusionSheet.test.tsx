import { fireEvent, screen, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { ScrollView, StyleSheet, TextInput } from "react-native";

import { buildFocusWeek, buildIssue, buildTask, buildTombstone, TEST_NOW } from "../../../test/builders";
import { finishAnimations, pressControl, setKeyboardHeight, setReducedMotion } from "../../../test/jest/interactions";
import { setWindowSize } from "../../../test/jest/layout";
import { receiveRecords } from "../../../test/jest/remoteChanges";
import { renderApp } from "../../../test/renderApp";
import { selectIssue } from "../../state/recordSelectors";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const issue = buildIssue({ hypothesis: "They never import their data." });

async function openSheet(records = [issue]) {
  const app = await renderApp({ records, initialUrl: `/issue/${issue.id}` });
  await pressControl("Answered");
  return app;
}

function enterConclusion(text) {
  fireEvent.changeText(screen.getByLabelText("Conclusion"), text);
}

it("disables Confirm for text of spaces only", async () => {
  await openSheet();

  enterConclusion(" 　\n");

  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

it("disables Confirm past 1,000 characters and shows the count", async () => {
  await openSheet();

  enterConclusion("あ".repeat(1001));

  expect(screen.getByText("1001 / 1000")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

it("offers the previous conclusion of a reopened issue", async () => {
  await openSheet([{ ...issue, conclusion: "It was the price." }]);

  await pressControl("Use this text");

  expect(screen.getByLabelText("Conclusion")).toHaveDisplayValue("It was the price.");
});

it("lists the notes of done tasks only", async () => {
  const doneTask = buildTask({ issueId: issue.id, status: "done", doneAt: TEST_NOW, note: "9 of 14 gave up." });

  await openSheet([issue, doneTask, buildTask({ issueId: issue.id, note: "Ask Mika first." })]);

  expect(screen.getByText("9 of 14 gave up.")).toBeOnTheScreen();
  expect(screen.queryByText("Ask Mika first.")).toBeNull();
});

it("shows 20 of 500 findings and counts the rest", async () => {
  const tasks = Array.from({ length: 500 }, () => buildTask({ issueId: issue.id, status: "done", note: "A finding" }));

  await openSheet([issue, ...tasks]);

  expect(screen.getAllByText("A finding")).toHaveLength(20);
  expect(screen.getByText(/^480 earlier findings/)).toBeOnTheScreen();
});

it("reopens the issue with its focus on Undo", async () => {
  await openSheet([issue, buildFocusWeek({ issueIds: [issue.id] })]);
  await pressControl("Confirm");

  await pressControl("Undo");

  expect(screen.getByRole("switch", { name: "Focus this week" })).toBeChecked();
});

it("does not report its own answer as a conflict while it closes", async () => {
  await openSheet();

  fireEvent.press(screen.getByRole("button", { name: "Confirm" }));

  expect(screen.queryByText(/another device/, { includeHiddenElements: true })).toBeNull();
  await finishAnimations();
});

it("asks before a dismissal discards edited text", async () => {
  await openSheet();
  enterConclusion("Mine");

  fireEvent(screen.getByLabelText("What’s the answer?"), "accessibilityEscape");
  await finishAnimations();

  expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
});

it.each([
  ["answered", { conclusion: "Theirs", answeredAt: TEST_NOW }, "Reopen"],
  ["dropped", { statusBeforeDrop: "open" }, "Restore"],
])("can still confirm the text after the issue was %s elsewhere", async (status, fields, actionLabel) => {
  const { store } = await openSheet();
  enterConclusion("Mine");
  await receiveRecords(store, { ...issue, status, ...fields });

  await pressControl(actionLabel);
  await pressControl("Confirm");

  expect(selectIssue(store.getState(), issue.id)).toMatchObject({ status: "answered", conclusion: "Mine" });
});

it("offers to copy the text after the issue was deleted elsewhere", async () => {
  const { store } = await openSheet();
  enterConclusion("Mine");
  await receiveRecords(store, buildTombstone({ type: "issue", id: issue.id }));

  await pressControl("Copy text");

  expect(setStringAsync).toHaveBeenCalledWith("Mine");
});

it("opens twice with Reduce Motion on", async () => {
  setReducedMotion(true);
  await openSheet();
  await pressControl("Cancel");

  await pressControl("Answered");

  expect(screen.getByLabelText("Conclusion")).toBeOnTheScreen();
});

it("keeps a 1,000-character field within the space above a 300 pt keyboard at 360 × 640", async () => {
  const heightAboveFooter = 160;
  setWindowSize({ width: 360, height: 640 });
  await openSheet();

  enterConclusion("あ".repeat(1000));
  setKeyboardHeight(300);

  const { maxHeight } = StyleSheet.flatten(screen.getByLabelText("Conclusion").props.style);
  expect(maxHeight).toBeLessThan(heightAboveFooter);
  expect(screen.getByRole("button", { name: "Confirm" })).toBeEnabled();
});

it("scrolls the field and its counter into view when the keyboard shortens the sheet", async () => {
  await openSheet();
  const focusedInput = { measureLayout: (_content, onSuccess) => onSuccess(20, 150, 320, 120) };
  const focusSpy = jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(focusedInput);
  setKeyboardHeight(300);

  fireEvent(screen.getByLabelText("Conclusion"), "layout", { nativeEvent: { layout: { height: 190 } } });
  focusSpy.mockRestore();

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 112, animated: false });
});

it("scrolls its buttons with the content at 310% text size", async () => {
  setWindowSize({ width: 320, fontScale: 3.1 });

  await openSheet();

  const scrollView = within(screen.getByLabelText("What’s the answer?")).UNSAFE_getByType(ScrollView);
  expect(within(scrollView).getByRole("button", { name: "Confirm" })).toBeOnTheScreen();
});

describe("editing a conclusion", () => {
  const answeredAt = "2026-12-16T09:00:00.000Z";
  const answeredIssue = { ...issue, status: "answered", conclusion: "The prise.", answeredAt };

  async function openEditSheet() {
    const app = await renderApp({ records: [answeredIssue], initialUrl: `/issue/${issue.id}` });
    await pressControl("Edit conclusion");
    return app;
  }

  it("starts from the conclusion", async () => {
    await openEditSheet();

    expect(screen.getByLabelText("Conclusion")).toHaveDisplayValue("The prise.");
  });

  it("keeps the answered date", async () => {
    const { store } = await openEditSheet();
    enterConclusion("The price.");

    await pressControl("Confirm");

    const expected = { status: "answered", conclusion: "The price.", answeredAt };
    expect(selectIssue(store.getState(), issue.id)).toMatchObject(expected);
  });

  it("keeps a conclusion that was pulled meanwhile as a conflict copy", async () => {
    const { store } = await openEditSheet();
    enterConclusion("The price.");
    await receiveRecords(store, { ...answeredIssue, conclusion: "The setup." });

    await pressControl("Confirm");

    expect(store.getState().conflictCopies).toMatchObject([{ fieldName: "conclusion", text: "The setup." }]);
  });
});

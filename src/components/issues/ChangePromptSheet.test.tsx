import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { buildIssue, buildTask } from "../../../test/builders";
import { finishAnimations, pressControl } from "../../../test/jest/interactions";
import { activateControl } from "../../../test/jest/screenReader";
import { renderApp } from "../../../test/renderApp";

const issue = buildIssue({ hypothesis: "They never import their data." });

async function openPrompt(language = "en") {
  const records = [issue, buildTask({ issueId: issue.id, title: "Last task" })];
  await renderApp({ records, settings: { language }, initialUrl: `/issue/${issue.id}` });
  const checkbox = await activateControl(/Last task/, "checkbox");
  await finishAnimations();
  return { checkbox };
}

it("opens the conclusion sheet from Mark answered", async () => {
  await openPrompt();

  await pressControl("Mark answered");

  expect(screen.getByLabelText("Conclusion")).toHaveDisplayValue(issue.hypothesis);
});

it("removes the completion toast, which would shorten the conclusion sheet", async () => {
  await openPrompt();
  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();

  await pressControl("Mark answered");

  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

it("opens the issue editor from Edit question", async () => {
  await openPrompt();

  await pressControl("Edit question");

  expect(screen.getByLabelText("Question")).toHaveDisplayValue(issue.question);
});

it("closes on Not yet and leaves the issue open", async () => {
  await openPrompt();

  await pressControl("Not yet");

  expect(screen.queryByText("Did the question change?")).toBeNull();
  expect(screen.getByRole("button", { name: "Answered" })).toBeOnTheScreen();
});

it("has three separate buttons in Japanese", async () => {
  await openPrompt("ja");

  const buttons = screen.getAllByRole("button", { name: /^(結論を書く|問いを見直す|今はまだ)$/ });

  expect(buttons).toHaveLength(3);
});

it("moves the screen reader's focus to its Japanese title", async () => {
  await openPrompt("ja");

  const [target, eventType] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;

  expect(eventType).toBe("focus");
  expect(target.props.children).toBe(screen.getByRole("heading", { name: "問いは変わりましたか？" }).props.children);
});

it("returns the screen reader's focus to the checkbox on close", async () => {
  const { checkbox } = await openPrompt("ja");

  await activateControl("今はまだ");

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenLastCalledWith(checkbox, "focus");
});

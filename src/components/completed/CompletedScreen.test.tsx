import { screen } from "@testing-library/react-native";

import { buildIssue, buildTask, TEST_NOW } from "../../../test/builders";
import { pressControl } from "../../../test/jest/interactions";
import { renderApp } from "../../../test/renderApp";
import { selectTask } from "../../state/recordSelectors";

function buildDoneTask(overrides = {}) {
  return buildTask({ title: "Read the notes", status: "done", doneAt: TEST_NOW, ...overrides });
}

function renderCompleted(records, language = "en") {
  return renderApp({ initialUrl: "/completed", records, settings: { language } });
}

it.each([
  ["en", "Nothing completed yet"],
  ["ja", "完了したタスクはまだありません"],
])("shows the empty state in %s if every task is open", async (language, title) => {
  await renderCompleted([buildTask()], language);

  expect(screen.getByRole("heading", { name: title })).toBeVisible();
});

it.each([
  ["en", ["Completed", "Today", "Yesterday", "Friday, 8 January", "30 Dec 2026"]],
  ["ja", ["完了したタスク", "今日", "昨日", "1月8日 金曜日", "2026年12月30日"]],
])("lists the days newest first in %s", async (language, expectedNames) => {
  const dates = [new Date(2027, 0, 8), new Date(2027, 0, 12), new Date(2026, 11, 30), new Date(2027, 0, 11)];

  await renderCompleted(
    dates.map((date) => buildDoneTask({ doneAt: date.toISOString() })),
    language,
  );

  const headings = screen.getAllByRole("heading");
  expect(expectedNames.map((name) => headings.indexOf(screen.getByRole("heading", { name })))).toEqual([0, 1, 2, 3, 4]);
});

it("shows the question and the finding of a task", async () => {
  const issue = buildIssue();

  await renderCompleted([issue, buildDoneTask({ issueId: issue.id, note: "9 of 14 mention the price" })]);

  expect(screen.getByText(issue.question)).toBeVisible();
  expect(screen.getByText("9 of 14 mention the price")).toBeVisible();
});

it("reopens a task that is unchecked", async () => {
  const task = buildDoneTask();
  const { store } = await renderCompleted([task]);

  await pressControl(/Read the notes/, "checkbox");

  expect(selectTask(store.getState(), task.id)).toMatchObject({ status: "open", doneAt: null });
  expect(screen.queryByRole("checkbox")).toBeNull();
});

it("renders only the first rows of 2,000 tasks", async () => {
  await renderCompleted(Array.from({ length: 2000 }, () => buildDoneTask()));

  expect(screen.getAllByRole("checkbox").length).toBeLessThan(50);
});

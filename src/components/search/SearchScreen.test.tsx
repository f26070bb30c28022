import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildIssue, buildTask } from "../../../test/builders";
import { advanceTime, pressControl } from "../../../test/jest/interactions";
import { renderApp } from "../../../test/renderApp";
import { deleteTask } from "../../state/taskThunks";

const issue = buildIssue({ question: "Why do users leave?", hypothesis: "They never import their data." });
const task = buildTask({ title: "Test the importer", issueId: issue.id });

async function enterQuery(query) {
  fireEvent.changeText(screen.getByRole("searchbox"), query);
  await advanceTime(0);
}

async function renderSearch(records, query, language = "en") {
  const app = await renderApp({ initialUrl: "/search", records, settings: { language } });
  await enterQuery(query);
  return app;
}

it("opens with the field focused and says what is searched", async () => {
  await renderApp({ initialUrl: "/search", records: [task] });

  expect(screen.getByRole("searchbox", { name: "Search issues and tasks" })).toHaveProp("autoFocus", true);
  expect(screen.getByRole("heading", { name: "Find anything you’ve written" })).toBeVisible();
});

it("groups the results by kind", async () => {
  await renderSearch([task, issue, buildTask()], "IMPORT");

  expect(screen.getAllByRole("heading").map((heading) => heading.children[0])).toEqual(["Search", "Issues", "Tasks"]);
  expect(screen.getByText("2 results")).toBeVisible();
});

it("names and quotes the field that matched", async () => {
  await renderSearch([issue], "import");

  expect(screen.getByRole("button", { name: /Hypothesis.*They never import their data/ })).toBeVisible();
});

it.each([
  ["Answered", buildIssue({ status: "answered", conclusion: "Pricing" })],
  ["Done", buildTask({ status: "done", note: "Pricing" })],
  ["Dropped", buildTask({ status: "dropped", title: "Pricing" })],
])("tags a result as %s", async (tag, record) => {
  await renderSearch([record], "pricing");

  expect(screen.getByText(tag)).toBeVisible();
});

it("opens the detail of an issue", async () => {
  const { getUrl } = await renderSearch([issue], "leave");

  await pressControl(/Why do users leave/);

  expect(getUrl()).toBe(`/issue/${issue.id}`);
});

it("opens the editor of a task", async () => {
  const { getUrl } = await renderSearch([task], "importer");

  await pressControl(/Test the importer/);

  expect(getUrl()).toBe(`/task-editor?id=${task.id}`);
});

it("shows no matches once the only result is deleted", async () => {
  const { store } = await renderSearch([task], "importer");

  act(() => void store.dispatch(deleteTask(task.id)));
  await advanceTime(0);

  expect(screen.getByRole("heading", { name: "No matches" })).toBeVisible();
});

it("clears the query", async () => {
  await renderSearch([task], "importer");

  await pressControl("Clear search");

  expect(screen.getByRole("searchbox")).toHaveDisplayValue("");
  expect(screen.queryByText("Test the importer")).toBeNull();
});

it("renders only the first rows of 2,000 results", async () => {
  await renderSearch(
    Array.from({ length: 2000 }, () => buildTask({ title: "Draft the survey" })),
    "survey",
  );

  expect(screen.getByText("2000 results")).toBeVisible();
  expect(screen.getAllByText("Draft the survey").length).toBeLessThan(50);
});

it("finds katakana by hiragana in Japanese", async () => {
  await renderSearch([buildTask({ title: "解約の理由を聞く", note: "インタビューは3人" })], "いんたびゅー", "ja");

  expect(screen.getByRole("button", { name: /メモ.*インタビューは3人/ })).toBeVisible();
});

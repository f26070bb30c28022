import { screen } from "@testing-library/react-native";

import { buildDropLogEntry, buildIssue, buildTask, TEST_NOW } from "../../../test/builders";
import { pressControl } from "../../../test/jest/interactions";
import { renderApp } from "../../../test/renderApp";
import { selectIssue, selectTask } from "../../state/recordSelectors";

const task = buildTask({ title: "Tidy the wiki", status: "dropped", statusBeforeDrop: "open" });
const entry = buildDropLogEntry({ entityId: task.id, titleSnapshot: task.title, droppedAt: TEST_NOW });

function renderDropLog(records, settings) {
  return renderApp({ records, settings, initialUrl: "/dropped" });
}

it("shows the empty state", async () => {
  await renderDropLog([]);

  expect(screen.getByRole("heading", { name: "Nothing dropped" })).toBeOnTheScreen();
});

it.each([
  ["en", "Task", "Dropped 12 Jan 2027"],
  ["ja", "タスク", "2027年1月12日に見送り"],
])("shows the type and date of a drop in %s", async (language, expectedType, expectedDate) => {
  await renderDropLog([task, entry], { language });

  expect(screen.getByText(expectedType)).toBeOnTheScreen();
  expect(screen.getByText(expectedDate)).toBeOnTheScreen();
});

it("replaces Restore with the restored time", async () => {
  await renderDropLog([task, entry]);

  await pressControl("Restore: Tidy the wiki");

  expect(screen.getByText("Restored 12 Jan 2027, 09:00")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Restore: Tidy the wiki" })).toBeNull();
});

it("restores a dropped task that has no log entry", async () => {
  const { store } = await renderDropLog([task]);

  await pressControl("Restore: Tidy the wiki");

  expect(selectTask(store.getState(), task.id).status).toBe("open");
});

it("restores an issue to its status before the drop", async () => {
  const issue = buildIssue({ status: "dropped", statusBeforeDrop: "answered", conclusion: "Yes" });
  const issueEntry = buildDropLogEntry({ entityType: "issue", entityId: issue.id, titleSnapshot: issue.question });
  const { store } = await renderDropLog([issue, issueEntry]);

  await pressControl(`Restore: ${issue.question}`);

  expect(selectIssue(store.getState(), issue.id).status).toBe("answered");
});

import { screen } from "@testing-library/react-native";

import { buildIssue, buildTask } from "../builders";
import { pressControl } from "../jest/interactions";
import { getTaskCheckbox, toggleTask } from "../jest/taskRows";
import { renderApp } from "../renderApp";

const PROMPT_TITLE = "Did the question change?";

it("acceptance check 5: change prompt", async () => {
  const issue = buildIssue();
  const tasks = ["First", "Second"].map((title) => buildTask({ title, issueId: issue.id }));
  await renderApp({ records: [issue, ...tasks], initialUrl: `/issue/${issue.id}` });

  await toggleTask("First");
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();

  await toggleTask("Second");
  expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();

  await pressControl("Not yet");
  await toggleTask("First");
  expect(getTaskCheckbox("First")).not.toBeChecked();

  await toggleTask("First");
  expect(getTaskCheckbox("First")).toBeChecked();
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

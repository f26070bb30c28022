import { buildFocusWeek, buildIssue, buildTask } from "../builders";
import { listTaskTitles } from "../jest/taskRows";
import { renderApp } from "../renderApp";

it("acceptance check 3: impact order", async () => {
  const issueA = buildIssue({ question: "Question A?", leverage: 2 });
  const issueB = buildIssue({ question: "Question B?", leverage: 5 });
  const taskB = buildTask({ title: "Task B", issueId: issueB.id, today: true });
  const taskA = buildTask({ title: "Task A", issueId: issueA.id, today: true });

  await renderApp({ records: [issueA, issueB, taskB, taskA, buildFocusWeek({ issueIds: [issueA.id] })] });

  expect(listTaskTitles()).toEqual(["Task A", "Task B"]);
});

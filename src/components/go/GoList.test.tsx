import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { buildFocusWeek, buildIssue, buildTask, TEST_CREATED_AT } from "../../../test/builders";
import { swipeRow } from "../../../test/jest/gestures";
import { advanceTime, finishAnimations, pressControl } from "../../../test/jest/interactions";
import { listTaskTitles, toggleTask } from "../../../test/jest/taskRows";
import { renderApp } from "../../../test/renderApp";
import { createSignedInEnvironment, createSyncEnvironment, FAKE_CREDENTIALS } from "../../../test/syncEnvironment";
import { getBucketKey } from "../../storage/storageFormat";

const EMPTY_MESSAGE = "No open moves — add a task to a question";
const issue = buildIssue({ question: "Why churn?" });

function buildNumberedTasks(taskCount) {
  return Array.from({ length: taskCount }, (_, index) => buildTask({ title: `Task ${index}` }));
}

async function scrollList(y) {
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent: { contentOffset: { x: 0, y } } });
  await finishAnimations();
}

describe("states", () => {
  it("leads from the empty state to Issues", async () => {
    const { getUrl } = await renderApp();
    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();

    await pressControl("Open Issues");

    expect(getUrl()).toBe("/issues");
  });

  it("says that nothing is picked when no task was completed today", async () => {
    await renderApp({ records: [buildTask(), buildTask({ status: "done", doneAt: TEST_CREATED_AT })] });

    expect(screen.getByText("Nothing picked for today")).toBeOnTheScreen();
  });

  it("says that today is done after the last Today row leaves", async () => {
    await renderApp({ records: [buildTask({ title: "Last", today: true }), buildTask()] });

    await toggleTask("Last");
    await advanceTime(600);

    expect(screen.getByText("1 move made. Rest, or pick another.")).toBeOnTheScreen();
  });

  it("keeps Other moves collapsed after a restart", async () => {
    const { restartApp } = await renderApp({ records: [buildTask({ title: "Now", today: true }), buildTask()] });

    await pressControl(/^Other moves/);
    await restartApp();

    expect(listTaskTitles()).toEqual(["Now"]);
  });

  it("links to Completed once a task is done", async () => {
    const { getUrl } = await renderApp({ records: [buildTask({ title: "First" })] });
    expect(screen.queryByRole("button", { name: "Completed" })).toBeNull();

    await toggleTask("First");
    await pressControl("Completed");

    expect(getUrl()).toBe("/completed");
  });

  it("shows the first sync instead of the empty state until the tasks arrive", async () => {
    const { options, server, connection } = createSignedInEnvironment();
    server.addRecords(FAKE_CREDENTIALS.username, [buildTask({ title: "Remote" })]);
    const heldPull = connection.holdNextResponse();
    await renderApp(options);
    expect(screen.getByText("Fetching your moves")).toBeOnTheScreen();

    heldPull.release();
    await finishAnimations();

    expect(listTaskTitles()).toEqual(["Remote"]);
  });
});

describe("focus card", () => {
  const focusWeek = buildFocusWeek({ issueIds: [issue.id] });

  it("counts open and done tasks, and no dropped task", async () => {
    const tasks = ["open", "done", "dropped"].map((status) => buildTask({ issueId: issue.id, status }));

    await renderApp({ records: [issue, focusWeek, ...tasks] });

    expect(screen.getByText("1 of 2 moves done")).toBeOnTheScreen();
  });

  it("opens the focus issue", async () => {
    const { getUrl } = await renderApp({ records: [issue, focusWeek] });

    await pressControl("Why churn?, No moves yet");

    expect(getUrl()).toBe(`/issue/${issue.id}`);
  });

  it("sets the focus of a week that has none", async () => {
    await renderApp({ records: [issue, buildTask()] });

    await pressControl(/^Choose a question to own/);
    await pressControl("Why churn?");

    expect(screen.getByRole("button", { name: "Why churn?, No moves yet" })).toBeOnTheScreen();
  });
});

describe("at the end of the week", () => {
  const nextIssue = buildIssue({ question: "Which price?" });
  const now = new Date(2027, 0, 17, 23, 59, 50);
  const records = [
    issue,
    nextIssue,
    buildTask({ title: "Old focus", issueId: issue.id, today: true }),
    buildTask({ title: "New focus", issueId: nextIssue.id, today: true }),
    buildFocusWeek({ issueIds: [issue.id] }),
    buildFocusWeek({ weekStart: "2027-01-18", issueIds: [nextIssue.id] }),
  ];

  it("moves the stars at midnight and keeps the Today flags", async () => {
    await renderApp({ records, now });

    await advanceTime(20_000);

    expect(listTaskTitles()).toEqual(["New focus", "Old focus"]);
    expect(screen.getByText("Monday, 18 January")).toBeOnTheScreen();
    expect(screen.queryByText("Other moves")).toBeNull();
  });

  it("moves the stars when the app resumes", async () => {
    const { options, setForeground } = createSyncEnvironment();
    await renderApp({ ...options, records, now });

    jest.setSystemTime(new Date(2027, 0, 18, 7));
    await act(async () => setForeground(true));

    expect(screen.getByRole("button", { name: "Open focus question: Which price?" })).toBeOnTheScreen();
  });
});

describe("long lists", () => {
  it("mounts only the rows near the viewport out of 10,000", async () => {
    await renderApp({ records: buildNumberedTasks(10_000) });

    expect(listTaskTitles()).toContain("Task 0");
    expect(listTaskTitles().length).toBeLessThan(40);
  });

  it("writes only the completed task's storage key", async () => {
    const tasks = buildNumberedTasks(500);
    const { keyValueStore } = await renderApp({ records: tasks });
    keyValueStore.writeLog.length = 0;

    await toggleTask("Task 0");

    expect(keyValueStore.writeLog).toEqual([[getBucketKey(tasks[0].id)]]);
  });

  it("passes no check or open swipe to a recycled row", async () => {
    await renderApp({ records: buildNumberedTasks(200) });
    await swipeRow(screen.getByText("Task 1"), "left", "partial");
    expect(screen.getByRole("button", { name: "Let go" })).toBeOnTheScreen();
    await toggleTask("Task 0");

    for (const [offset, expectedTitle] of [
      [11_400, "Task 199"],
      [0, "Task 2"],
    ]) {
      await scrollList(offset);

      expect(listTaskTitles()).toContain(expectedTitle);
      expect(listTaskTitles({ checked: true })).toEqual([]);
      expect(screen.queryByRole("button", { name: "Let go" })).toBeNull();
    }
  });
});

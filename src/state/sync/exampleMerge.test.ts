import { describe, expect, it } from "vitest";

import { buildFocusWeek, buildIssue, buildTask } from "../../../test/builders";
import { createSyncFixture, listTaskTitles, signInAndSync, syncDevices } from "../../../test/syncDevices";
import { selectFocusIssueIds } from "../focusSelectors";
import { createIssue, toggleFocus } from "../issueThunks";
import { selectIssues } from "../recordSelectors";
import { createTask, deleteTask, updateTask } from "../taskThunks";
import { signOut } from "./sessionThunks";

async function createExampleDevice(createDevice) {
  const issue = buildIssue({ isExample: true });
  const exampleTasks = ["Example 1", "Example 2"].map((title) =>
    buildTask({ title, issueId: issue.id, isExample: true }),
  );
  const records = [issue, ...exampleTasks, buildIssue({ parentId: issue.id, isExample: true })];
  return { ...(await createDevice({ records })), issueId: issue.id, taskId: exampleTasks[0].id };
}

async function createExampleDevices() {
  const { createDevice } = createSyncFixture();
  return [await createExampleDevice(createDevice), await createExampleDevice(createDevice)];
}

describe("an example on each of two devices", () => {
  it("becomes one example, and each device's own task is kept", async () => {
    const [deviceA, deviceB] = await createExampleDevices();
    deviceA.dispatch(createTask({ title: "Own A" }));
    deviceB.dispatch(createTask({ title: "Own B" }));

    await signInAndSync(deviceA);
    await signInAndSync(deviceB);
    await syncDevices(deviceA);

    for (const device of [deviceA, deviceB]) {
      expect(listTaskTitles(device)).toEqual(["Example 1", "Example 2", "Own A", "Own B"]);
      expect(selectIssues(device.getState())).toHaveLength(2);
    }
  });

  it.each([
    ["a record was edited", ({ taskId }) => updateTask(taskId, { note: "My note" })],
    ["a record was deleted", ({ taskId }) => deleteTask(taskId)],
    ["a task was added", ({ issueId }) => createTask({ title: "My task", issueId })],
    ["a sub-issue was added", ({ issueId }) => createIssue({ question: "My question?", parentId: issueId })],
  ])("stays two examples when %s in the second", async (_description, changeExample) => {
    const [deviceA, deviceB] = await createExampleDevices();
    deviceB.dispatch(changeExample(deviceB));

    await signInAndSync(deviceA);
    await signInAndSync(deviceB);

    expect(selectIssues(deviceB.getState()).filter((issue) => issue.isExample)).toHaveLength(4);
  });
});

describe("an unedited example that is in focus at the first sign-in", () => {
  const accountIssue = buildIssue();
  const accountRecords = [accountIssue, buildFocusWeek({ issueIds: [accountIssue.id] })];

  it("does not replace the account's focus", async () => {
    const device = await createExampleDevice(createSyncFixture(accountRecords).createDevice);
    device.dispatch(toggleFocus(device.issueId));

    await signInAndSync(device);

    expect(selectFocusIssueIds(device.getState())).toEqual([accountIssue.id]);
  });

  it("leaves the user's own issue in focus", async () => {
    const device = await createExampleDevice(createSyncFixture(accountRecords).createDevice);
    const { createdId } = device.dispatch(createIssue({ question: "My question?" }));
    [device.issueId, createdId].forEach((issueId) => device.dispatch(toggleFocus(issueId)));

    await signInAndSync(device);

    expect(selectFocusIssueIds(device.getState())).toEqual([createdId]);
  });
});

describe("an example that is in the account", () => {
  it("is kept at a later sign-in", async () => {
    const [device] = await createExampleDevices();
    await signInAndSync(device);
    await device.dispatch(signOut());

    await signInAndSync(device);

    expect(listTaskTitles(device)).toEqual(["Example 1", "Example 2"]);
  });
});

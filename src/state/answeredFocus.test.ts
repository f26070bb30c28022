import { describe, expect, it } from "vitest";

import { buildFocusWeek, buildIssue, buildTask, TEST_CREATED_AT, TEST_NOW } from "../../test/builders";
import { createTestStore } from "../../test/createTestStore";
import { createDevicePair, restartDevice, syncDevices } from "../../test/syncDevices";
import { deleteAllData } from "./dataDeletionThunks";
import { answerIssue, toggleFocus } from "./issueThunks";
import { readRawData, saveChanges } from "./persistenceThunks";
import { selectWeekChart } from "./reviewSelectors";
import { undoLastChange } from "./undoThunks";

const [issue, otherIssue] = [buildIssue(), buildIssue()];
const doneTask = buildTask({ issueId: issue.id, status: "done", doneAt: TEST_NOW });
const focusWeek = buildFocusWeek({ issueIds: [issue.id] });
const records = [issue, otherIssue, doneTask, focusWeek];
const answer = answerIssue(issue.id, "Yes");

function getFocusTaskCount(store) {
  return selectWeekChart(store.getState()).focusTaskCount;
}

describe("the week chart counts a task for the focus", () => {
  it.each([
    ["after its focus issue is answered", [answer]],
    ["after another issue follows the answered one in focus", [answer, toggleFocus(otherIssue.id)]],
  ])("%s", async (_description, actions) => {
    const store = await createTestStore({ records });

    actions.forEach((action) => store.dispatch(action));

    expect(getFocusTaskCount(store)).toBe(1);
  });

  it("after an answer and a restart", async () => {
    const { deviceA } = await createDevicePair(records);
    deviceA.dispatch(answer);
    await deviceA.dispatch(saveChanges());

    expect(getFocusTaskCount(await restartDevice(deviceA))).toBe(1);
  });

  it("after an answer on another device", async () => {
    const { deviceA, deviceB } = await createDevicePair(records);
    deviceA.dispatch(answer);

    await syncDevices(deviceA, deviceB);

    expect(getFocusTaskCount(deviceB)).toBe(1);
  });
});

describe("the week chart does not count a task for the focus", () => {
  it.each([
    ["if its issue left the focus before the answer", [toggleFocus(issue.id), answer]],
    ["if its issue left the focus after an undone answer", [answer, undoLastChange(), toggleFocus(issue.id), answer]],
  ])("%s", async (_description, actions) => {
    const store = await createTestStore({ records });

    actions.forEach((action) => store.dispatch(action));

    expect(getFocusTaskCount(store)).toBe(0);
  });

  it("if its issue was answered before the focus week started", async () => {
    const answeredIssue = { ...issue, status: "answered", conclusion: "Yes", answeredAt: TEST_CREATED_AT };

    const store = await createTestStore({ records: [answeredIssue, doneTask, focusWeek] });

    expect(getFocusTaskCount(store)).toBe(0);
  });
});

it("deleteAllData erases the ids of the answered focus issues", async () => {
  const store = await createTestStore({ records });
  store.dispatch(answer);

  await store.dispatch(deleteAllData());

  expect(await store.dispatch(readRawData())).not.toContain(issue.id);
});

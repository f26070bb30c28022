import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { describe, expect, it } from "vitest";

import { buildFocusWeek, buildIssue, buildTask } from "../../../test/builders";
import {
  createDevicePair,
  listServerTaskTitles,
  listTaskTitles,
  signInAndSync,
  syncDevices,
} from "../../../test/syncDevices";
import { deleteAllData } from "../dataDeletionThunks";
import { selectFocusIssueIds } from "../focusSelectors";
import { selectIssueTree } from "../issueSelectors";
import { createIssue, deleteIssue, toggleFocus, updateIssue } from "../issueThunks";
import { createTask, deleteTask, updateTask } from "../taskThunks";
import { completeFullPull, syncNow } from "./syncThunks";

const task = buildTask({ title: "Original" });

describe("edits on two devices", () => {
  it("delivers an offline edit that is pushed after the other device's last pull", async () => {
    const { deviceA, deviceB, advanceClock } = await createDevicePair([task]);
    deviceA.dispatch(updateTask(task.id, { title: "Edited offline" }));
    advanceClock(5 * millisecondsInMinute);
    deviceB.dispatch(createTask({ title: "Later task" }));
    await syncDevices(deviceB);
    advanceClock(5 * millisecondsInMinute);

    await syncDevices(deviceA, deviceB);

    expect(listTaskTitles(deviceB)).toEqual(["Edited offline", "Later task"]);
  });

  it("lets a later edit replace one from a clock that is a year fast", async () => {
    const { deviceB, createDevice, getNow } = await createDevicePair([task]);
    const fastDevice = await createDevice({ getNow: () => new Date(getNow().getTime() + 365 * millisecondsInDay) });
    await signInAndSync(fastDevice);
    fastDevice.dispatch(updateTask(task.id, { title: "First rename" }));
    await syncDevices(fastDevice, deviceB);

    deviceB.dispatch(updateTask(task.id, { title: "Second rename" }));
    await syncDevices(deviceB, fastDevice);

    expect([fastDevice, deviceB].map(listTaskTitles)).toEqual([["Second rename"], ["Second rename"]]);
  });

  it("shows the same tree with both issues after each was moved under the other", async () => {
    const [issueX, issueY] = [buildIssue(), buildIssue()];
    const { deviceA, deviceB } = await createDevicePair([issueX, issueY]);
    deviceA.dispatch(updateIssue(issueX.id, { parentId: issueY.id }));
    deviceB.dispatch(updateIssue(issueY.id, { parentId: issueX.id }));

    await syncDevices(deviceA, deviceB, deviceA);

    const tree = selectIssueTree(deviceA.getState());
    expect(selectIssueTree(deviceB.getState())).toEqual(tree);
    expect(tree.otherNodes).toMatchObject([{ issue: { id: issueX.id }, children: [{ issue: { id: issueY.id } }] }]);
  });

  it("syncs a title of 199 letters and an emoji intact", async () => {
    const { deviceA, deviceB } = await createDevicePair();
    const title = `${"a".repeat(199)}😀`;
    deviceA.dispatch(createTask({ title }));

    await syncDevices(deviceA, deviceB);

    expect(listTaskTitles(deviceB)).toEqual([title]);
  });
});

describe("a device that syncs 31 days after a deletion", () => {
  it("loses the deleted task and keeps its new one", async () => {
    const { deviceA, deviceB, advanceClock } = await createDevicePair([task]);
    deviceA.dispatch(deleteTask(task.id));
    await syncDevices(deviceA);
    deviceB.dispatch(createTask({ title: "New task" }));
    advanceClock(31 * millisecondsInDay);

    await syncDevices(deviceB, deviceA);

    expect([deviceA, deviceB].map(listTaskTitles)).toEqual([["New task"], ["New task"]]);
  });
});

describe("a server that was restored from an older backup", () => {
  async function restoreOlderBackup() {
    const pair = await createDevicePair([task]);
    const snapshot = pair.server.createSnapshot();
    pair.deviceA.dispatch(createTask({ title: "Added" }));
    pair.deviceA.dispatch(updateTask(task.id, { title: "Renamed" }));
    await syncDevices(pair.deviceA, pair.deviceB);
    pair.server.restoreSnapshot(snapshot);
    return pair;
  }

  it("removes no record from a device", async () => {
    const { deviceB } = await restoreOlderBackup();

    await deviceB.dispatch(completeFullPull());

    expect(listTaskTitles(deviceB)).toEqual(["Added", "Renamed"]);
  });

  it("receives the missing versions on syncNow", async () => {
    const { deviceB, server } = await restoreOlderBackup();

    await deviceB.dispatch(syncNow());

    expect(listServerTaskTitles(server)).toEqual(["Added", "Renamed"]);
  });

  it("receives the missing versions automatically after 7 days", async () => {
    const { deviceB, server, advanceClock } = await restoreOlderBackup();
    advanceClock(7 * millisecondsInDay + 1);

    await syncDevices(deviceB);

    expect(listServerTaskTitles(server)).toEqual(["Added", "Renamed"]);
  });
});

it("syncs a new focus for a deleted week, also from a clock that is behind the deletion", async () => {
  const { deviceA, deviceB, advanceClock } = await createDevicePair([buildFocusWeek()]);
  await deviceA.dispatch(deleteAllData());
  await syncDevices(deviceA, deviceB);
  advanceClock(-millisecondsInMinute);
  const { createdId } = deviceB.dispatch(createIssue({ question: "A new start?" }));

  deviceB.dispatch(toggleFocus(createdId));
  await syncDevices(deviceB, deviceA);

  expect(selectFocusIssueIds(deviceA.getState())).toEqual([createdId]);
});

it("shows a sub-issue at the root when another device deleted its parent meanwhile", async () => {
  const parent = buildIssue();
  const { deviceA, deviceB } = await createDevicePair([parent]);
  deviceA.dispatch(deleteIssue(parent.id));
  const { createdId } = deviceB.dispatch(createIssue({ question: "A sub-issue?", parentId: parent.id }));

  await syncDevices(deviceA, deviceB, deviceA);

  expect(selectIssueTree(deviceA.getState()).otherNodes).toMatchObject([{ issue: { id: createdId } }]);
});

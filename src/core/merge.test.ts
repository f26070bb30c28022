import { describe, expect, it } from "vitest";

import { buildTask, buildTombstone } from "../../test/builders";
import { mergeRecord } from "./merge";

const LOCAL_ID = "aaaaaaaa-0000-4000-8000-000000000000";
const REMOTE_ID = "bbbbbbbb-0000-4000-8000-000000000000";
const EARLIER_TIME = "2027-01-12T09:00:00.000Z";
const EDIT_TIME = "2027-01-12T10:00:00.000Z";
const LATER_TIME = "2027-01-12T11:00:00.000Z";

const task = buildTask({ title: "Local title", updatedAt: EDIT_TIME, deviceId: LOCAL_ID });
const localEntry = { record: task, isPending: true, textEditTimes: { title: EDIT_TIME } };
const syncedEntry = { ...localEntry, isPending: false };

function buildRemoteVersion(overrides) {
  return buildTask({ id: task.id, title: "Remote title", updatedAt: LATER_TIME, deviceId: REMOTE_ID, ...overrides });
}

describe("the merged entry", () => {
  it("holds a newer incoming version and is not pending", () => {
    const incoming = buildRemoteVersion();

    const { entry } = mergeRecord(localEntry, incoming, LOCAL_ID);

    expect(entry).toEqual({ record: incoming, isPending: false, textEditTimes: {} });
  });

  it("holds the version with the higher deviceId when updatedAt is equal", () => {
    const incoming = buildRemoteVersion({ updatedAt: EDIT_TIME });

    expect(mergeRecord(localEntry, incoming, LOCAL_ID).entry.record).toBe(incoming);
  });

  it("keeps the local version and is pending when the incoming version is older", () => {
    const incoming = buildRemoteVersion({ updatedAt: EARLIER_TIME });

    expect(mergeRecord(syncedEntry, incoming, LOCAL_ID).entry).toEqual(localEntry);
  });

  it("is not pending when the incoming version is the local one", () => {
    expect(mergeRecord(localEntry, structuredClone(task), LOCAL_ID).entry).toEqual(syncedEntry);
  });

  it("is the same object when nothing changes", () => {
    expect(mergeRecord(syncedEntry, structuredClone(task), LOCAL_ID).entry).toBe(syncedEntry);
  });

  it("holds the server's fields when an equal version has different ones", () => {
    const incoming = { ...task, today: true };

    expect(mergeRecord(syncedEntry, incoming, LOCAL_ID).entry.record).toBe(incoming);
  });

  it("keeps the edit time of a field that the incoming version does not change", () => {
    const incoming = buildRemoteVersion({ title: task.title, today: true });

    expect(mergeRecord(localEntry, incoming, LOCAL_ID).entry.textEditTimes).toEqual({ title: EDIT_TIME });
  });
});

describe("overwrittenFieldNames", () => {
  it.each([
    ["has no entry for this device", {}, ["title"]],
    ["has an entry older than the edit", { [LOCAL_ID]: EARLIER_TIME }, ["title"]],
    ["includes the edit", { [LOCAL_ID]: EDIT_TIME }, []],
  ])("when the incoming versionVector %s (%j), is %j", (_description, versionVector, expectedNames) => {
    const incoming = buildRemoteVersion({ versionVector });

    expect(mergeRecord(localEntry, incoming, LOCAL_ID).overwrittenFieldNames).toEqual(expectedNames);
  });

  it("omits a field that was not edited on this device", () => {
    const incoming = buildRemoteVersion({ title: task.title, note: "Remote note" });

    expect(mergeRecord(localEntry, incoming, LOCAL_ID).overwrittenFieldNames).toEqual([]);
  });

  it("has the edited field when a concurrent tombstone wins", () => {
    const tombstone = buildTombstone({ id: task.id, updatedAt: LATER_TIME, deviceId: REMOTE_ID });

    expect(mergeRecord(localEntry, tombstone, LOCAL_ID).overwrittenFieldNames).toEqual(["title"]);
  });
});

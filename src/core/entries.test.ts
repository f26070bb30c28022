import { describe, expect, it } from "vitest";

import { buildTask, TEST_DEVICE_ID, TEST_NOW } from "../../test/builders";
import { applyChange } from "./entries";
import { createDeletion, createEdit, createSideEffect } from "./rules";

const task = buildTask({ updatedAt: "2027-01-04T09:00:00.000Z" });

function applyToSyncedTask(change) {
  return applyChange({ record: task, isPending: false, textEditTimes: {} }, change, TEST_NOW, TEST_DEVICE_ID);
}

describe("applyChange", () => {
  it("stores an edit as pending with the current time", () => {
    const entry = applyToSyncedTask(createEdit({ ...task, today: true }));

    expect(entry).toMatchObject({ isPending: true, record: { today: true, updatedAt: TEST_NOW } });
  });

  it("gives a side effect the previous updatedAt plus 1 ms", () => {
    const entry = applyToSyncedTask(createSideEffect({ ...task, issueId: null }));

    expect(entry.record.updatedAt).toBe("2027-01-04T09:00:00.001Z");
  });

  it("records an edit time only for text fields that changed", () => {
    const entry = applyToSyncedTask(createEdit({ ...task, note: "Ask about imports" }));

    expect(entry.textEditTimes).toEqual({ note: TEST_NOW });
  });

  it("leaves only the six version fields in a tombstone", () => {
    const entry = applyToSyncedTask(createDeletion(task));

    expect(Object.keys(entry.record)).toEqual(["type", "id", "updatedAt", "deviceId", "versionVector", "deleted"]);
  });
});

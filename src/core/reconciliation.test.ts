import { describe, expect, it } from "vitest";

import { buildTask, buildTombstone } from "../../test/builders";
import { reconcileEntries } from "./reconciliation";

const SERVER_TIME = "2027-03-01T00:00:00.000Z";
const RECENT_TIME = "2027-02-20T00:00:00.000Z";
const EXPIRED_TIME = "2027-01-01T00:00:00.000Z";
const NO_CHANGES = { pendingEntries: [], expiredTombstones: [] };

function reconcileRecord(record, { isPending = false, serverIds = [] } = {}) {
  return reconcileEntries([{ record, isPending, textEditTimes: {} }], new Set(serverIds), SERVER_TIME);
}

describe("reconcileEntries", () => {
  it("does not change a record that the server returned", () => {
    const task = buildTask();

    expect(reconcileRecord(task, { serverIds: [task.id] })).toEqual(NO_CHANGES);
  });

  it.each([
    ["live record of any age", buildTask({ updatedAt: EXPIRED_TIME })],
    ["recent tombstone", buildTombstone({ updatedAt: RECENT_TIME })],
  ])("queues an absent %s", (_description, record) => {
    expect(reconcileRecord(record)).toMatchObject({ ...NO_CHANGES, pendingEntries: [{ record, isPending: true }] });
  });

  it("removes an absent tombstone that is over 30 days old", () => {
    const tombstone = buildTombstone({ updatedAt: EXPIRED_TIME });

    expect(reconcileRecord(tombstone)).toEqual({ ...NO_CHANGES, expiredTombstones: [tombstone] });
  });

  it("keeps a pending tombstone of any age", () => {
    const tombstone = buildTombstone({ updatedAt: EXPIRED_TIME });

    expect(reconcileRecord(tombstone, { isPending: true })).toEqual(NO_CHANGES);
  });
});

import { describe, expect, it } from "vitest";

import { createTestStore } from "../../test/createTestStore";
import fixture from "../../test/fixtures/storageFormat1.json";
import { createMemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { syncRecordSchema } from "../core/recordSchemas";
import { getBucketKey } from "../storage/storageFormat";
import { listEntries, listRecords } from "./sync/queueSelectors";

const BUCKET_KEYS = Object.keys(fixture).filter((key) => key.startsWith("toido:records:"));

function getStoredData(key) {
  return JSON.parse(fixture[key]).data;
}

async function loadFixture() {
  const store = await createTestStore({ keyValueStore: createMemoryKeyValueStore(Object.entries(fixture)) });
  return store.getState();
}

describe("device storage of format 1", () => {
  it.each(["deviceId", "settings", "view", "reviewDraft", "sync"])("loads the whole %s document", async (name) => {
    const state = await loadFixture();

    expect(state).toMatchObject({ [name]: getStoredData(`toido:${name}`) });
  });

  it("loads every entry with its sync state", async () => {
    const expectedEntries = BUCKET_KEYS.flatMap(getStoredData).map(({ conflictCopies, ...entry }) => entry);

    const entries = listEntries((await loadFixture()).entries);

    expect(entries).toHaveLength(11);
    expect(entries).toEqual(expect.arrayContaining(expectedEntries));
  });

  it("loads the conflict copy", async () => {
    const { conflictCopies } = await loadFixture();

    expect(conflictCopies).toMatchObject([{ fieldName: "hypothesis", text: "The dashboard is empty on day two." }]);
  });

  it("has records of every type, which sync still accepts", async () => {
    const records = listRecords((await loadFixture()).entries);

    const types = new Set(records.map((record) => syncRecordSchema.parse(record).type));

    expect([...types]).toEqual(["issue", "task", "focusWeek", "weeklyReview", "dropLogEntry"]);
  });

  it.each(BUCKET_KEYS)("still maps the records of %s to that key", (key) => {
    const keys = getStoredData(key).map((entry) => getBucketKey(entry.record.id));

    expect(new Set(keys)).toEqual(new Set([key]));
  });
});

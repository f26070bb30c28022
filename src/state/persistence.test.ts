import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { buildTask } from "../../test/builders";
import { createTestStore } from "../../test/createTestStore";
import { createMemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { buildStoredValues } from "../../test/storedValues";
import { getBucketKey, getDocumentKey } from "../storage/storageFormat";
import { loadData, readRawData, saveChanges } from "./persistenceThunks";
import { selectTasks } from "./recordSelectors";
import { SAVE_RETRY_DELAY_MS } from "./saveListeners";
import { settingsChanged } from "./settingsSlice";
import { completeTask, createTask, deleteTask, updateTask } from "./taskThunks";

const task = buildTask({ title: "Older task" });

function createSeededStorage(records = [task]) {
  return createMemoryKeyValueStore(buildStoredValues({ records }));
}

async function readStoredTitles(keyValueStore) {
  const store = await createTestStore({ keyValueStore: createMemoryKeyValueStore(keyValueStore.values) });
  return selectTasks(store.getState())
    .map(({ title }) => title)
    .sort();
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

describe("saving", () => {
  it("writes a captured task before any timer runs", async () => {
    const keyValueStore = createSeededStorage([]);
    const store = await createTestStore({ keyValueStore });

    store.dispatch(createTask({ title: "Call supplier" }));
    await Promise.resolve();

    expect(await readStoredTitles(keyValueStore)).toEqual(["Call supplier"]);
  });

  it("keeps settings across a restart", async () => {
    const keyValueStore = createSeededStorage();
    const store = await createTestStore({ keyValueStore });
    store.dispatch(settingsChanged({ language: "ja" }));
    await store.dispatch(saveChanges());

    const restartedStore = await createTestStore({ keyValueStore });

    expect(restartedStore.getState().settings.language).toBe("ja");
  });

  it("keeps the deviceId across a restart", async () => {
    const keyValueStore = createMemoryKeyValueStore();
    const store = await createTestStore({ keyValueStore });

    const restartedStore = await createTestStore({ keyValueStore });

    expect(restartedStore.getState().deviceId).toBe(store.getState().deviceId);
  });

  it("writes only the changed key when one of 10,000 tasks is completed", async () => {
    const keyValueStore = createSeededStorage([task, ...Array.from({ length: 9999 }, () => buildTask())]);
    const store = await createTestStore({ keyValueStore });
    keyValueStore.writeLog = [];

    store.dispatch(completeTask(task.id));
    await store.dispatch(saveChanges());

    expect(keyValueStore.writeLog).toEqual([[getBucketKey(task.id)]]);
  });

  it("stores 750 tasks with 1,000-character Japanese notes in values under 2 MB", async () => {
    const keyValueStore = createSeededStorage([]);
    const store = await createTestStore({ keyValueStore });

    for (let index = 0; index < 750; index++) {
      store.dispatch(createTask({ title: `タスク${index}`, note: "仮".repeat(1000) }));
    }
    await store.dispatch(saveChanges());

    expect(await readStoredTitles(keyValueStore)).toHaveLength(750);
  });

  it("saves an edit that is made while the previous write is in progress", async () => {
    const keyValueStore = createSeededStorage();
    const store = await createTestStore({ keyValueStore });
    const { writeValues } = keyValueStore;
    vi.spyOn(keyValueStore, "writeValues").mockImplementationOnce((pairs) => {
      store.dispatch(updateTask(task.id, { title: "Version 2" }));
      return writeValues(pairs);
    });

    store.dispatch(updateTask(task.id, { title: "Version 1" }));
    await vi.advanceTimersByTimeAsync(0);

    expect(await readStoredTitles(keyValueStore)).toEqual(["Version 2"]);
  });

  it("leaves no text of a deleted task in storage", async () => {
    const store = await createTestStore({ records: [task] });

    store.dispatch(deleteTask(task.id));
    await store.dispatch(saveChanges());

    expect(await store.dispatch(readRawData())).not.toContain(task.title);
  });
});

describe("a full disk", () => {
  async function captureOnFullDisk() {
    const keyValueStore = createSeededStorage();
    const store = await createTestStore({ keyValueStore });
    keyValueStore.isFull = true;
    store.dispatch(createTask({ title: "Newer task" }));
    await vi.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS * 3);
    return { keyValueStore, store };
  }

  it("sets hasSaveFailed for as long as writes fail", async () => {
    const { store } = await captureOnFullDisk();

    expect(store.getState().persistence.hasSaveFailed).toBe(true);
  });

  it("leaves older data intact", async () => {
    const { keyValueStore } = await captureOnFullDisk();

    expect(await readStoredTitles(keyValueStore)).toEqual(["Older task"]);
  });

  it("saves the change on the first retry after writes work again", async () => {
    const { keyValueStore } = await captureOnFullDisk();

    keyValueStore.isFull = false;
    await vi.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);

    expect(await readStoredTitles(keyValueStore)).toEqual(["Newer task", "Older task"]);
  });

  it("clears hasSaveFailed after a successful retry", async () => {
    const { keyValueStore, store } = await captureOnFullDisk();

    keyValueStore.isFull = false;
    await vi.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);

    expect(store.getState().persistence.hasSaveFailed).toBe(false);
  });
});

describe.each([
  ["a truncated value", getBucketKey(task.id), '{"formatVersion":1,"data":[{"rec', "unreadable"],
  ["an empty value", getBucketKey(task.id), "", "unreadable"],
  ["a value with the wrong structure", getBucketKey(task.id), '{"formatVersion":1,"data":[null]}', "unreadable"],
  ["invalid settings", getDocumentKey("settings"), '{"formatVersion":1,"data":{"theme":7}}', "unreadable"],
  ["a newer format version", getBucketKey(task.id), '{"formatVersion":2,"data":{}}', "newerFormat"],
])("loading %s", (_description, key, value, expectedStatus) => {
  it(`sets loadStatus to ${expectedStatus}`, async () => {
    const store = await createTestStore({ keyValueStore: createMemoryKeyValueStore([[key, value]]) });

    expect(store.getState().persistence.loadStatus).toBe(expectedStatus);
  });

  it("disables every write", async () => {
    const keyValueStore = createMemoryKeyValueStore([[key, value]]);
    const store = await createTestStore({ keyValueStore });

    store.dispatch(createTask({ title: "Call supplier" }));
    await store.dispatch(saveChanges());

    expect(keyValueStore.writeLog).toEqual([]);
  });
});

describe("a failed read", () => {
  it("can be retried", async () => {
    const keyValueStore = createSeededStorage();
    vi.spyOn(keyValueStore, "readValues").mockRejectedValueOnce(new Error("Database is locked"));
    const store = await createTestStore({ keyValueStore });

    await store.dispatch(loadData());

    expect(selectTasks(store.getState())).toEqual([task]);
  });
});

import { expect, it } from "vitest";

import { buildTask, generateTestId } from "../../test/builders";
import { createTestStore } from "../../test/createTestStore";
import { createMemoryKeyValueStore } from "../../test/memoryKeyValueStore";
import { buildStoredValues } from "../../test/storedValues";
import { INITIAL_SYNC_STATE } from "../core/syncState";
import { getDocumentKey, serializeValue } from "../storage/storageFormat";
import { loadData, releaseData, saveChanges, suspendData } from "./persistenceThunks";
import { selectTask } from "./recordSelectors";
import { completeTask, dropTask } from "./taskThunks";

const task = buildTask();

function buildSyncState(username: string) {
  return { ...INITIAL_SYNC_STATE, account: { serverUrl: "https://sync.example", userId: generateTestId(), username } };
}

/** Returns a window that has completed `task` in memory only. Its storage is still full. */
async function createWindowWithUnsavedChange() {
  const keyValueStore = createMemoryKeyValueStore(buildStoredValues({ records: [task], sync: buildSyncState("aiko") }));
  const store = await createTestStore({ keyValueStore });
  keyValueStore.isFull = true;
  store.dispatch(completeTask(task.id));
  await store.dispatch(saveChanges());
  return { store, keyValueStore };
}

async function createSuspendedWindow() {
  const { store, keyValueStore } = await createWindowWithUnsavedChange();
  await store.dispatch(suspendData());
  keyValueStore.isFull = false;
  return { store, keyValueStore };
}

it("keeps the data when the last write before a handover fails", async () => {
  const { store } = await createWindowWithUnsavedChange();

  const isReleased = await store.dispatch(releaseData());

  expect(isReleased).toBe(false);
  expect(store.getState().persistence.loadStatus).toBe("loaded");
});

it("writes an unsaved change before a handover", async () => {
  const { store, keyValueStore } = await createWindowWithUnsavedChange();
  keyValueStore.isFull = false;

  await store.dispatch(releaseData());

  const nextOwner = await createTestStore({ keyValueStore });
  expect(selectTask(nextOwner.getState(), task.id)?.status).toBe("done");
});

it("does not restore a saved record that the next owner removed", async () => {
  const { store, keyValueStore } = await createWindowWithUnsavedChange();
  keyValueStore.isFull = false;
  await store.dispatch(releaseData());
  keyValueStore.values.clear();

  await store.dispatch(loadData());

  expect(selectTask(store.getState(), task.id)).toBeUndefined();
});

it("repeats an unsaved change when a suspended window loads again", async () => {
  const { store } = await createSuspendedWindow();

  await store.dispatch(loadData());

  expect(selectTask(store.getState(), task.id)?.status).toBe("done");
});

it("prefers another window's newer version to an unsaved change", async () => {
  const { store, keyValueStore } = await createSuspendedWindow();
  const otherWindow = await createTestStore({ keyValueStore, getNow: () => new Date("2027-06-01T00:00:00Z") });
  otherWindow.dispatch(dropTask(task.id));
  await otherWindow.dispatch(releaseData());

  await store.dispatch(loadData());

  expect(selectTask(store.getState(), task.id)?.status).toBe("dropped");
});

it("does not repeat an unsaved change in a different account", async () => {
  const { store, keyValueStore } = await createSuspendedWindow();
  keyValueStore.values.clear();
  keyValueStore.values.set(getDocumentKey("sync"), serializeValue(buildSyncState("ben")));

  await store.dispatch(loadData());

  expect(selectTask(store.getState(), task.id)).toBeUndefined();
});

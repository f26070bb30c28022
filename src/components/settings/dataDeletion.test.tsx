import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildIssue, buildTask } from "../../../test/builders";
import type { TestStoreOptions } from "../../../test/createTestStore";
import { advanceTime, pressAndroidBack, pressControl, setKeyboardHeight } from "../../../test/jest/interactions";
import { setWindowSize } from "../../../test/jest/layout";
import { renderApp } from "../../../test/renderApp";
import { listServerTaskTitles } from "../../../test/syncDevices";
import { createSignedInEnvironment, FAKE_CREDENTIALS } from "../../../test/syncEnvironment";
import { deleteTemporaryFiles, saveTextFile } from "../../platform/files";
import { selectIssues, selectTasks } from "../../state/recordSelectors";
import { signOut } from "../../state/sync/sessionThunks";

jest.mock("../../platform/files", () => ({ deleteTemporaryFiles: jest.fn(), saveTextFile: jest.fn() }));

/** Longer than the delay between an edit and its push. */
const SYNC_TIMEOUT_MS = 2000;

function renderSettings(options: TestStoreOptions) {
  return renderApp({ ...options, initialUrl: "/settings" });
}

describe("Delete example data", () => {
  const exampleIssue = buildIssue({ isExample: true });

  it("is not offered without an example", async () => {
    await renderSettings({ records: [buildIssue()] });

    expect(screen.queryByRole("button", { name: "Delete example data" })).toBeNull();
  });

  it("deletes nothing when it is canceled", async () => {
    const { store } = await renderSettings({ records: [exampleIssue] });
    await pressControl("Delete example data");

    await pressControl("Cancel");

    expect(selectIssues(store.getState())).toEqual([exampleIssue]);
  });

  it("keeps a task that the user added under the example", async () => {
    const userTask = buildTask({ issueId: exampleIssue.id });
    const exampleTask = buildTask({ issueId: exampleIssue.id, isExample: true });
    const { store } = await renderSettings({ records: [exampleIssue, exampleTask, userTask] });
    await pressControl("Delete example data");

    await pressControl("Delete");

    expect(selectTasks(store.getState())).toMatchObject([{ id: userTask.id, issueId: null }]);
  });
});

describe("Delete all data", () => {
  const task = buildTask();
  const getField = () => screen.getByLabelText("Type “DELETE” to confirm");

  async function openSheet(options: TestStoreOptions = {}) {
    const app = await renderSettings({ records: [task], ...options });
    await pressControl("Delete all data");
    return app;
  }

  async function confirmDeletion(word = "DELETE") {
    fireEvent.changeText(getField(), word);
    await pressControl("Delete all");
  }

  it("is disabled until the word is complete", async () => {
    await openSheet();

    fireEvent.changeText(getField(), "DELET");

    expect(screen.getByRole("button", { name: "Delete all" })).toBeDisabled();
  });

  it("ignores Enter without the word", async () => {
    const { store, user } = await openSheet();

    await user.type(getField(), "no", { submitEditing: true });

    expect(selectTasks(store.getState())).toEqual([task]);
  });

  it.each(["DELETE", "ｄｅｌｅｔｅ", "削除"])("deletes durably after %s is typed", async (word) => {
    const { restartApp } = await openSheet();

    await confirmDeletion(word);

    const { store } = await restartApp();
    expect(selectTasks(store.getState())).toEqual([]);
  });

  it("closes and reports the deletion", async () => {
    await openSheet();

    await confirmDeletion();

    expect(screen.queryByRole("heading", { name: "Delete all data?" })).toBeNull();
    expect(screen.getByText("All data deleted")).toBeOnTheScreen();
  });

  it("deletes the cached exports", async () => {
    await openSheet();
    jest.mocked(deleteTemporaryFiles).mockClear();

    await confirmDeletion();

    expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  it("exports a backup and stays open", async () => {
    await openSheet();

    await pressControl("Export a backup first");

    expect(jest.mocked(saveTextFile).mock.lastCall?.[0].text).toContain(task.title);
    expect(getField()).toBeOnTheScreen();
  });

  it("keeps only the scope above the field while the keyboard is open", async () => {
    await openSheet();

    setKeyboardHeight(300);

    expect(screen.getByText("Only this device is cleared.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Export a backup first" })).toBeNull();
  });

  it("names this device only when there is no account", async () => {
    await openSheet();

    expect(screen.getByText("Only this device is cleared.")).toBeOnTheScreen();
  });

  it("states that the account keeps its data after a sign-out", async () => {
    const { store } = await openSheet(createSignedInEnvironment().options);

    await act(() => store.dispatch(signOut()));

    expect(
      screen.getByText(/only this device is cleared\. What has synced stays in the account “mika”/),
    ).toBeOnTheScreen();
  });

  it("names the account when signed in", async () => {
    await openSheet(createSignedInEnvironment().options);

    expect(screen.getByText("This clears the account “mika” and every device signed in to it.")).toBeOnTheScreen();
  });

  it("refers to the next sync when offline", async () => {
    const environment = createSignedInEnvironment();
    environment.setConnected(false);

    await openSheet(environment.options);

    expect(screen.getByText(/can’t be reached.*other devices are cleared at the next sync/)).toBeOnTheScreen();
  });

  it("refers to the next sync when sync is off", async () => {
    await openSheet(createSignedInEnvironment({ settings: { syncEnabled: false } }).options);

    expect(screen.getByText(/Sync is off.*other devices are cleared at the next sync/)).toBeOnTheScreen();
  });

  it("deletes a record that only the server has when signed in", async () => {
    const { options, server } = createSignedInEnvironment();
    await openSheet(options);
    server.addRecords(FAKE_CREDENTIALS.username, [buildTask({ title: "From another device" })]);

    await confirmDeletion();
    await advanceTime(SYNC_TIMEOUT_MS);

    expect(listServerTaskTitles(server)).toEqual([]);
  });

  it("has no close button in a wide window while it waits for the server", async () => {
    const { options, connection } = createSignedInEnvironment();
    setWindowSize({ width: 1280 });
    await openSheet(options);
    connection.holdNextResponse();

    await confirmDeletion();

    expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
  });

  it("cannot be dismissed while it waits for the server", async () => {
    const { options, connection } = createSignedInEnvironment();
    await openSheet(options);
    connection.holdNextResponse();
    await confirmDeletion();

    await pressAndroidBack();

    expect(screen.getByRole("button", { name: "Delete all" })).toBeBusy();
    expect(screen.queryByRole("button", { name: "Cancel" })).toBeNull();
  });
});

import { act, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { buildIssue, buildTask, TEST_NOW } from "../../../test/builders";
import { advanceTime, finishAnimations, pressControl } from "../../../test/jest/interactions";
import { renderApp } from "../../../test/renderApp";
import { createSignedInEnvironment } from "../../../test/syncEnvironment";
import { MAX_BACKUP_BYTE_COUNT, serializeBackup } from "../../core/backupFormat";
import { selectTasks } from "../../state/recordSelectors";
import { SAVE_RETRY_DELAY_MS } from "../../state/saveListeners";
import { updateTask } from "../../state/taskThunks";

jest.mock("expo-document-picker");
jest.mock("expo-sharing");

const task = buildTask();

function renderBackup(options = {}) {
  return renderApp({ initialUrl: "/settings/backup", ...options });
}

async function chooseFile(text, buttonName = "Import a backup") {
  const file = new File(Paths.cache, "chosen.json");
  file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri }] });
  await pressControl(buttonName);
}

function chooseBackup(records, buttonName = undefined) {
  return chooseFile(serializeBackup({ exportedAt: TEST_NOW, records }), buttonName);
}

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
});

describe("export", () => {
  it("shares a dated file with the records", async () => {
    await renderBackup({ records: [task] });

    await pressControl("Export a backup");

    const file = new File(jest.mocked(shareAsync).mock.lastCall[0]);
    expect(file.name).toBe("toido-backup-2027-01-12.json");
    expect(JSON.parse(await file.text()).records).toEqual([task]);
  });

  it("reports a failure", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error("No space left on device"));
    await renderBackup();

    await pressControl("Export a backup");

    expect(screen.getByText(/The backup couldn’t be saved/)).toBeOnTheScreen();
  });

  it("asks before it shares a file that import would refuse", async () => {
    await renderBackup({ records: [buildTask({ title: "" })] });

    await pressControl("Export a backup");

    expect(screen.getByText(/In record 1, “title” is missing or invalid/)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it("shares that file on Export anyway", async () => {
    await renderBackup({ records: [buildTask({ title: "" })] });
    await pressControl("Export a backup");

    await pressControl("Export anyway");

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
});

describe("import", () => {
  it("previews what is added, updated and unchanged", async () => {
    const unchangedTask = buildTask();
    await renderBackup({ records: [task, unchangedTask] });

    await chooseBackup([buildIssue(), buildIssue(), { ...task, updatedAt: TEST_NOW }, unchangedTask]);

    const texts = screen.getAllByText(/^(Will be \w+|Issues|Tasks|\d)$/).map((text) => text.children[0]);
    expect(texts).toEqual(["Will be added", "Issues", "2", "Will be updated", "Tasks", "1"]);
    expect(screen.getByText(/^1 item is the same or newer here/)).toBeOnTheScreen();
  });

  it("warns in the preview about text that will be replaced", async () => {
    const { store } = await renderBackup({ records: [task] });
    act(() => void store.dispatch(updateTask(task.id, { title: "Typed here" })));

    await chooseBackup([{ ...task, updatedAt: "2030-01-01T00:00:00.000Z" }]);

    expect(screen.getByText(/^1 text you typed here will be replaced/)).toBeOnTheScreen();
  });

  it("writes nothing if the preview is cancelled", async () => {
    const { store } = await renderBackup();
    await chooseBackup([task]);

    await pressControl("Cancel");

    expect(selectTasks(store.getState())).toEqual([]);
  });

  it.each([
    ["en", "Import a backup", "Import", "1 added, 0 updated."],
    ["ja", "バックアップを読み込む", "読み込む", "追加1件、更新0件。"],
  ])("imports after confirmation in %s", async (language, startLabel, confirmLabel, message) => {
    const { store } = await renderBackup({ settings: { language } });
    await chooseBackup([task], startLabel);

    await pressControl(confirmLabel);

    expect(selectTasks(store.getState())).toEqual([task]);
    expect(screen.getByText(message)).toBeVisible();
  });

  it("says so if the file would change nothing", async () => {
    await renderBackup({ records: [task] });

    await chooseBackup([task]);

    expect(screen.getByText("Already up to date")).toBeVisible();
  });

  it.each([
    ["Buy milk", /isn’t JSON/],
    ["{}", /isn’t a Toido backup/],
    ['{"format":"toido-backup","formatVersion":2}', /from a newer version of Toido/],
  ])("names the cause for a file that holds %s", async (text, message) => {
    await renderBackup();

    await chooseFile(text);

    expect(screen.getByText(message)).toBeVisible();
  });

  it("imports no record if the last one is invalid", async () => {
    const { store } = await renderBackup();

    await chooseBackup([task, buildIssue({ leverage: 9 })]);

    expect(screen.getByText("In record 2, “leverage” is missing or invalid.")).toBeVisible();
    expect(selectTasks(store.getState())).toEqual([]);
  });

  it("refuses a file over 60 MB without reading it", async () => {
    await renderBackup();
    jest.spyOn(File.prototype, "size", "get").mockReturnValueOnce(MAX_BACKUP_BYTE_COUNT + 1);
    const readBytes = jest.spyOn(File.prototype, "bytes").mockClear();

    await chooseBackup([task]);

    expect(screen.getByText("The file is over the 60 MB limit.")).toBeVisible();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it("deletes the picker's copy of the file", async () => {
    await renderBackup();

    await chooseBackup([task]);

    expect(new File(Paths.cache, "chosen.json").exists).toBe(false);
  });

  it("reports a file that cannot be opened", async () => {
    jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error("Failed to read the selected document"));
    await renderBackup();

    await pressControl("Import a backup");

    expect(screen.getByText(/The file couldn’t be opened/)).toBeVisible();
  });

  it("shows no message if the picker is cancelled", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
    await renderBackup();

    await pressControl("Import a backup");

    expect(screen.queryByText("Nothing was imported")).toBeNull();
    expect(screen.getByRole("button", { name: "Import a backup" })).toBeEnabled();
  });

  it("imports nothing if the full pull fails", async () => {
    const { options, connection } = createSignedInEnvironment();
    const { store } = await renderBackup(options);
    connection.setFault("serverError");

    await chooseBackup([task]);

    expect(screen.getByText(/couldn’t check your account for newer data/)).toBeVisible();
    expect(selectTasks(store.getState())).toEqual([]);
  });

  it("opens no preview if the user leaves during the full pull", async () => {
    const { options, connection } = createSignedInEnvironment();
    await renderBackup(options);
    const response = connection.holdNextResponse("/sync/pull");
    await chooseBackup([task]);
    await pressControl(/^Back/);

    response.release();
    await finishAnimations();

    expect(screen.queryByText("Import this backup?")).toBeNull();
  });

  it("reports a failed save until a retry succeeds", async () => {
    const { keyValueStore } = await renderBackup();
    await chooseBackup([task]);
    keyValueStore.isFull = true;
    await pressControl("Import");
    expect(screen.getByText("Imported, but not saved yet")).toBeVisible();

    keyValueStore.isFull = false;
    await advanceTime(SAVE_RETRY_DELAY_MS);

    expect(screen.getByText("Backup imported")).toBeVisible();
  });
});

import { screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";

import { buildTask } from "../../../test/builders";
import { createMemoryKeyValueStore } from "../../../test/memoryKeyValueStore";
import { renderApp } from "../../../test/renderApp";
import { buildStoredValues } from "../../../test/storedValues";
import { saveTextFile } from "../../platform/files";
import { getBucketKey, serializeValue } from "../../storage/storageFormat";

jest.mock("expo-splash-screen");
jest.mock("../../platform/files");

const RECORDS_KEY = getBucketKey(buildTask().id);
const TRUNCATED_VALUE = '{"formatVersion":1,"data":[{"rec';

function createStoreWithValue(value: string) {
  return createMemoryKeyValueStore([...buildStoredValues({}), [RECORDS_KEY, value]]);
}

beforeEach(() => {
  jest.mocked(SplashScreen.hide).mockClear();
});

it("keeps the splash screen while the data loads", async () => {
  const keyValueStore = { ...createMemoryKeyValueStore(), readValues: () => new Promise<never>(() => {}) };

  await renderApp({ keyValueStore });

  expect(SplashScreen.hide).not.toHaveBeenCalled();
  expect(screen.queryByRole("tab")).toBeNull();
});

it("hides the splash screen once GO is rendered", async () => {
  await renderApp();

  expect(screen.getByRole("heading", { name: "GO" })).toBeVisible();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it.each([
  ["unreadable", TRUNCATED_VALUE, "Toido can’t read your data"],
  ["newer", '{"formatVersion":999}', "Time to update Toido"],
])("explains %s data and writes nothing", async (_description, value, expectedTitle) => {
  const { keyValueStore } = await renderApp({ keyValueStore: createStoreWithValue(value) });

  expect(screen.getByRole("heading", { name: expectedTitle })).toBeVisible();
  expect(keyValueStore.writeLog).toEqual([]);
});

it("opens GO when a retry can read the data", async () => {
  const { user, keyValueStore } = await renderApp({ keyValueStore: createStoreWithValue(TRUNCATED_VALUE) });
  keyValueStore.values.set(RECORDS_KEY, serializeValue([]));

  await user.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByRole("heading", { name: "GO" })).toBeVisible();
});

it("saves a copy that contains the unreadable value", async () => {
  const { user } = await renderApp({ keyValueStore: createStoreWithValue(TRUNCATED_VALUE) });

  await user.press(screen.getByRole("button", { name: "Save a copy" }));

  const [file] = jest.mocked(saveTextFile).mock.lastCall!;
  expect(JSON.parse(file.text)).toMatchObject({ [RECORDS_KEY]: TRUNCATED_VALUE });
});

it("reports a copy that could not be saved", async () => {
  jest.mocked(saveTextFile).mockRejectedValueOnce(new Error("Disk is full"));
  const { user } = await renderApp({ keyValueStore: createStoreWithValue(TRUNCATED_VALUE) });

  await user.press(screen.getByRole("button", { name: "Save a copy" }));

  expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t be saved/);
});

import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { pressControl } from "../../../test/jest/interactions";
import { renderApp } from "../../../test/renderApp";
import type { Settings } from "../../core/settings";
import { COLORS_BY_SCHEME } from "../../theme/colors";

const mockDevice = { languageCode: "en", colorScheme: "light" };

jest.mock("expo-constants", () => {
  const constants = jest.requireActual("expo-constants");
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig: { version: "1.2.3" } } };
});

// Only the native modules are replaced, so the hooks subscribe to their events as they do on a phone.
jest.unmock("react-native/Libraries/Utilities/useColorScheme");
jest.mock("react-native/Libraries/Utilities/NativeAppearance", () => ({
  __esModule: true,
  default: {
    getColorScheme: () => mockDevice.colorScheme,
    setColorScheme() {},
    addListener() {},
    removeListeners() {},
  },
}));
jest.mock("expo-localization/build/ExpoLocalization", () => ({
  ...jest.requireActual("expo-localization/build/ExpoLocalization"),
  __esModule: true,
  default: { getLocales: () => [{ languageCode: mockDevice.languageCode }] },
  addLocaleListener: (listener: () => void) =>
    jest.requireActual("react-native").DeviceEventEmitter.addListener("onLocaleSettingsChanged", listener),
}));

function changeDeviceSettings(changes: Partial<typeof mockDevice>) {
  Object.assign(mockDevice, changes);
  act(() => {
    DeviceEventEmitter.emit("appearanceChanged", { colorScheme: mockDevice.colorScheme });
    DeviceEventEmitter.emit("onLocaleSettingsChanged");
  });
}

function renderSettings(settings?: Partial<Settings>) {
  return renderApp({ settings, initialUrl: "/settings" });
}

const getTitle = () => screen.getByRole("heading", { name: "Settings" });

beforeEach(() => changeDeviceSettings({ languageCode: "en", colorScheme: "light" }));

describe("Language", () => {
  it("marks the current choice", async () => {
    await renderSettings({ language: "en" });

    await pressControl("Language: English");

    expect(screen.getByRole("menuitem", { name: "English" }).props.accessibilityState.checked).toBe(true);
  });

  it("applies a choice at once", async () => {
    await renderSettings();
    await pressControl("Language: System");

    await pressControl("日本語", "menuitem");

    expect(screen.getByRole("button", { name: "言語：日本語" })).toBeVisible();
  });

  it.each([
    ["system", "設定"],
    ["en", "Settings"],
  ] as const)("set to %s has the title %s after the device changes to Japanese", async (language, expectedTitle) => {
    await renderSettings({ language });

    changeDeviceSettings({ languageCode: "ja" });

    expect(screen.getByRole("heading", { name: expectedTitle })).toBeVisible();
  });
});

describe("Appearance", () => {
  it("applies a choice at once", async () => {
    await renderSettings();
    await pressControl("Appearance: System");

    await pressControl("Dark", "menuitem");

    expect(getTitle()).toHaveStyle({ color: COLORS_BY_SCHEME.dark.text });
  });

  it.each([
    ["system", "dark"],
    ["light", "light"],
  ] as const)("set to %s is %s after the device changes to dark", async (theme, expectedScheme) => {
    await renderSettings({ theme });

    changeDeviceSettings({ colorScheme: "dark" });

    expect(getTitle()).toHaveStyle({ color: COLORS_BY_SCHEME[expectedScheme].text });
  });
});

describe("Week starts on", () => {
  it("offers all seven days", async () => {
    await renderSettings();

    await pressControl("Week starts on: Monday");

    expect(screen.getAllByRole("menuitem")).toHaveLength(7);
  });

  it("keeps a choice after a restart", async () => {
    const { restartApp } = await renderSettings();
    await pressControl("Week starts on: Monday");
    await pressControl("Sunday", "menuitem");

    const { store } = await restartApp();

    expect(store.getState().settings.weekStartDay).toBe(0);
    expect(screen.getByRole("button", { name: "Week starts on: Sunday" })).toBeVisible();
  });
});

it.each([
  ["Dropped log", "/dropped"],
  ["Export and import", "/settings/backup"],
  ["Privacy", "/settings/privacy"],
])("opens %s", async (name, expectedUrl) => {
  const { getUrl } = await renderSettings();

  await pressControl(name);

  expect(getUrl()).toBe(expectedUrl);
});

it("shows the version", async () => {
  await renderSettings();

  expect(screen.getByLabelText("Version: 1.2.3")).toBeVisible();
});

it.each([
  "What stays on this device",
  "What the server stores",
  "Sync is not end-to-end encrypted",
  "What remains after you delete",
])("has the privacy topic %j", async (name) => {
  await renderApp({ initialUrl: "/settings/privacy" });

  expect(screen.getByRole("heading", { name })).toBeVisible();
});

import { act, screen } from "@testing-library/react-native";
import { useLocales } from "expo-localization";
import { Appearance, Text } from "react-native";

import { renderApp } from "../../../test/renderApp";
import { settingsChanged } from "../../state/settingsSlice";
import { COLORS_BY_SCHEME } from "../../theme/colors";

jest.mock("expo-localization", () => ({ useLocales: jest.fn() }));

function setDeviceLanguages(...languageCodes: string[]) {
  (useLocales as jest.Mock).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

beforeEach(() => setDeviceLanguages("en"));

describe("language", () => {
  it("uses the first supported language of the device", async () => {
    setDeviceLanguages("fr", "ja", "en");

    await renderApp();

    expect(screen.getByRole("tab", { name: "イシュー" })).toBeVisible();
  });

  it("uses English when the device has no supported language", async () => {
    setDeviceLanguages("fr");

    await renderApp();

    expect(screen.getByRole("tab", { name: "Issues" })).toBeVisible();
  });

  it("changes the labels at once and stays on the selected tab", async () => {
    const { store } = await renderApp({ initialUrl: "/inbox" });

    await act(async () => store.dispatch(settingsChanged({ language: "ja" })));

    expect(screen.getByRole("tab", { name: "インボックス" })).toBeSelected();
  });
});

describe("theme", () => {
  it.each(["light", "dark"] as const)("draws text in the %s theme of the settings", async (theme) => {
    await renderApp({ settings: { theme } });

    expect(screen.getByRole("heading", { name: "GO" })).toHaveStyle({ color: COLORS_BY_SCHEME[theme].text });
  });

  it.each([
    ["dark", "dark"],
    ["system", "unspecified"],
  ] as const)("maps the setting %s to the native appearance %s", async (theme, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

    await renderApp({ settings: { theme } });

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });
});

describe("a failed write", () => {
  async function renderAppWithFailedWrite() {
    const app = await renderApp();
    app.keyValueStore.isFull = true;
    await act(async () => app.store.dispatch(settingsChanged({ weekStartDay: 0 })));
    return app;
  }

  it("shows a banner that stays across navigation", async () => {
    const { user } = await renderAppWithFailedWrite();

    await user.press(screen.getByRole("tab", { name: "Review" }));

    expect(screen.getByRole("alert")).toHaveTextContent(/Changes not saved/);
  });

  it("removes the banner when a retry succeeds", async () => {
    const { user, keyValueStore } = await renderAppWithFailedWrite();
    keyValueStore.isFull = false;

    await user.press(screen.getByRole("button", { name: "Retry" }));

    expect(screen.queryByText("Changes not saved")).toBeNull();
  });

  it("keeps the retried change after a restart", async () => {
    const { user, keyValueStore, restartApp } = await renderAppWithFailedWrite();
    keyValueStore.isFull = false;
    await user.press(screen.getByRole("button", { name: "Retry" }));

    const { store } = await restartApp();

    expect(store.getState().settings.weekStartDay).toBe(0);
  });
});

describe("a screen that throws while rendering", () => {
  async function renderAppWithFailingScreen() {
    jest.spyOn(console, "error").mockImplementation();
    const getText = jest.fn((): string => {
      throw new Error("Render failed");
    });
    const app = await renderApp({ routes: { "(tabs)/index": () => <Text>{getText()}</Text> } });
    return { ...app, getText };
  }

  it("is replaced by an explanation", async () => {
    await renderAppWithFailingScreen();

    expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  });

  it("renders again on retry", async () => {
    const { user, getText } = await renderAppWithFailingScreen();
    getText.mockReturnValue("Recovered");

    await user.press(screen.getByRole("button", { name: "Try again" }));

    expect(screen.getByText("Recovered")).toBeVisible();
  });
});

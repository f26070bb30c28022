import { act, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";

import { setWindowSize } from "../../../test/jest/layout";
import { renderApp } from "../../../test/renderApp";

describe("below 900 pt", () => {
  it.each([
    ["Issues", "/issues"],
    ["Inbox", "/inbox"],
    ["Review", "/review"],
  ])("opens and selects the %s tab", async (name, expectedUrl) => {
    const { user, getUrl } = await renderApp();

    await user.press(screen.getByRole("tab", { name }));

    expect(getUrl()).toBe(expectedUrl);
    expect(screen.getByRole("tab", { name })).toBeSelected();
  });

  it.each([
    ["Search", "/search"],
    ["Settings", "/settings"],
  ])("opens %s from the header", async (name, expectedUrl) => {
    const { user, getUrl } = await renderApp();

    await user.press(screen.getByRole("button", { name }));

    expect(getUrl()).toBe(expectedUrl);
  });
});

describe("from 900 pt", () => {
  const getSidebarButton = (name: string) => within(screen.getByLabelText("Sections")).getByRole("button", { name });

  beforeEach(() => setWindowSize({ width: 900 }));

  it("replaces the tab bar with the sidebar", async () => {
    await renderApp({ initialUrl: "/inbox" });

    expect(screen.queryByRole("tab", { name: "Inbox" })).toBeNull();
    expect(getSidebarButton("Inbox")).toBeSelected();
  });

  it("keeps a section selected on the screens pushed from it", async () => {
    await renderApp({ initialUrl: "/settings" });

    act(() => router.push("/dropped"));

    expect(getSidebarButton("Settings")).toBeSelected();
  });

  it.each([
    ["Settings", "/settings/backup"],
    ["Review", "/weekly-review"],
  ])("selects %s after a deep link to %s", async (name, initialUrl) => {
    await renderApp({ initialUrl });

    expect(getSidebarButton(name)).toBeSelected();
  });

  it("closes the pushed screens when a section is chosen", async () => {
    const { user, getUrl } = await renderApp({ initialUrl: "/settings" });

    await user.press(getSidebarButton("Review"));

    expect(getUrl()).toBe("/review");
    expect(router.canDismiss()).toBe(false);
  });

  it("has no sidebar during onboarding", async () => {
    await renderApp({ initialUrl: "/onboarding?replay=true" });

    expect(screen.queryByLabelText("Sections")).toBeNull();
  });
});

describe("the back bar", () => {
  it("names and returns to the tab that opened the screen", async () => {
    const { user, getUrl } = await renderApp({ initialUrl: "/inbox" });
    await user.press(screen.getByRole("button", { name: "Settings" }));

    await user.press(screen.getByRole("button", { name: "Back to Inbox" }));

    expect(getUrl()).toBe("/inbox");
  });

  it("names a previous pushed screen", async () => {
    await renderApp({ initialUrl: "/settings" });

    act(() => router.push("/dropped"));

    expect(screen.getByRole("button", { name: "Back to Settings" })).toBeVisible();
  });

  it("returns to GO after a deep link", async () => {
    const { user, getUrl } = await renderApp({ initialUrl: "/issue/1" });

    await user.press(screen.getByRole("button", { name: "Back to GO" }));

    expect(getUrl()).toBe("/");
  });
});

it("leads from an unknown route to GO", async () => {
  const { user, getUrl } = await renderApp({ initialUrl: "/no/such/page" });

  await user.press(screen.getByRole("button", { name: "Open GO" }));

  expect(getUrl()).toBe("/");
});

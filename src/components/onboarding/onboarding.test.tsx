import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildIssue } from "../../../test/builders";
import { pressControl, setReducedMotion } from "../../../test/jest/interactions";
import { setWindowSize } from "../../../test/jest/layout";
import { createMemoryKeyValueStore } from "../../../test/memoryKeyValueStore";
import { renderApp } from "../../../test/renderApp";
import { createSyncEnvironment, FAKE_CREDENTIALS } from "../../../test/syncEnvironment";
import { selectIssues, selectTasks } from "../../state/recordSelectors";

function renderFreshInstall(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ keyValueStore: createMemoryKeyValueStore(), ...options });
}

function swipeToPage(position: number) {
  fireEvent(screen.getByRole("heading"), "pageSelected", { nativeEvent: { position } });
}

describe("the first launch", () => {
  it.each(["/", "/inbox", "/settings/account", "/task-editor", "/no/such/page", "/onboarding"])(
    "opens onboarding from %s",
    async (initialUrl) => {
      const { getUrl } = await renderFreshInstall({ initialUrl });

      expect(getUrl()).toBe("/onboarding");
      expect(screen.getByRole("heading", { name: "Start with a question" })).toBeVisible();
    },
  );

  it("never renders the requested screen or the tab below it", async () => {
    const renderScreen = jest.fn(() => null);
    const GuardedScreen = () => renderScreen();

    await renderFreshInstall({
      initialUrl: "/search",
      routes: { search: GuardedScreen, "(tabs)/index": GuardedScreen },
    });

    expect(renderScreen).not.toHaveBeenCalled();
  });

  it.each(["Try an example", "Start empty"])("leads from %s to GO with no screen to go back to", async (name) => {
    const { getUrl } = await renderFreshInstall({ initialUrl: "/inbox" });

    await pressControl(name);

    expect(getUrl()).toBe("/");
    expect(router.canGoBack()).toBe(false);
  });

  it.each(["/", "/onboarding"])("is not repeated after a restart at %s", async (restartUrl) => {
    const { restartApp } = await renderFreshInstall();
    await pressControl("Start empty");

    const { getUrl } = await restartApp(restartUrl);

    expect(getUrl()).toBe("/");
  });

  it("creates the example in the current language", async () => {
    const { store } = await renderApp({ settings: { onboardingDone: false, language: "ja" } });

    await pressControl("サンプルで試す");

    expect(selectTasks(store.getState())[0]?.title).toBe("先週の予定から、90分以上の空きを数える");
  });
});

describe("the cards", () => {
  it("follows a swipe with the page indicator", async () => {
    await renderFreshInstall();

    swipeToPage(1);

    expect(screen.getByRole("img", { name: "Card 2 of 3" })).toBeVisible();
  });

  it.each([false, true])("advances by button when Reduce Motion is %s", async (isMotionReduced) => {
    setReducedMotion(isMotionReduced);
    await renderFreshInstall();

    await pressControl("Next card");

    expect(screen.getByRole("heading", { name: "Own what matters" })).toBeVisible();
  });

  it("goes back by button", async () => {
    await renderFreshInstall();
    swipeToPage(1);

    await pressControl("Previous card");

    expect(screen.getByRole("heading", { name: "Start with a question" })).toBeVisible();
  });

  it.each([
    ["Previous card", 0],
    ["Next card", 2],
  ])("disables %s on page %i", async (name, pageIndex) => {
    await renderFreshInstall();

    swipeToPage(pageIndex);

    expect(screen.getByRole("button", { name })).toBeDisabled();
  });

  it("exposes an illustration as one described image without controls", async () => {
    await renderFreshInstall();

    expect(screen.getByRole("img", { name: /Hypothesis: Two clear mornings would do/ })).toBeVisible();
    expect(screen.queryByRole("checkbox")).toBeNull();
  });

  it.each([{ width: 390 }, { width: 1280 }, { width: 320, height: 568, fontScale: 3.1 }])(
    "offers each way to start on the last card in the window %j",
    async (windowSize) => {
      setWindowSize(windowSize);
      await renderFreshInstall();

      swipeToPage(2);

      expect(screen.getAllByRole("button", { name: /^(Sign in|Try an example|Start empty)$/ })).toHaveLength(3);
    },
  );
});

describe("signing in", () => {
  async function openSignIn() {
    const { options, server } = createSyncEnvironment();
    server.addAccount(FAKE_CREDENTIALS);
    const app = await renderFreshInstall(options);
    await pressControl("Sign in");
    return app;
  }

  async function submitCredentials(buttonName: string, username: string) {
    fireEvent.changeText(screen.getByLabelText("Username"), username);
    fireEvent.changeText(screen.getByLabelText("Password"), FAKE_CREDENTIALS.password);
    await pressControl(buttonName);
  }

  async function createAccount() {
    await pressControl("Create account");
    await submitCredentials("Create account", "noor");
  }

  it("opens without the sidebar in a wide window", async () => {
    setWindowSize({ width: 1280 });

    const { getUrl } = await openSignIn();

    expect(getUrl()).toBe("/account/sign-in");
    expect(screen.queryByLabelText("Sections", { includeHiddenElements: true })).toBeNull();
  });

  it("returns to onboarding when it is canceled", async () => {
    const { getUrl } = await openSignIn();

    await pressControl("Cancel");

    expect(getUrl()).toBe("/onboarding");
  });

  it("finishes onboarding and opens GO", async () => {
    const { store, getUrl } = await openSignIn();

    await submitCredentials("Sign in", FAKE_CREDENTIALS.username);

    expect(getUrl()).toBe("/");
    expect(store.getState().settings.onboardingDone).toBe(true);
  });

  it("opens GO after a sign-in that a deep link opened", async () => {
    const { options, server } = createSyncEnvironment();
    server.addAccount(FAKE_CREDENTIALS);
    await renderFreshInstall({ ...options, initialUrl: "/account/sign-in" });

    await submitCredentials("Sign in", FAKE_CREDENTIALS.username);

    expect(screen.getByRole("heading", { name: "GO" })).toBeVisible();
  });

  it("shows a new account's recovery code before GO", async () => {
    await openSignIn();

    await createAccount();

    expect(screen.getByRole("heading", { name: "Save your recovery code" })).toBeVisible();
  });

  it("opens GO after the recovery code is dismissed", async () => {
    const { getUrl } = await openSignIn();
    await createAccount();
    fireEvent(screen.getByRole("switch"), "valueChange", true);

    await pressControl("Done");

    expect(getUrl()).toBe("/");
  });
});

describe("a replay", () => {
  async function replayGuide(records = [buildIssue()]) {
    const app = await renderApp({ records, initialUrl: "/settings" });
    await pressControl("Replay guide");
    return app;
  }

  it.each(["Close", "Done"])("returns to Settings with %s", async (name) => {
    const { getUrl } = await replayGuide();

    await pressControl(name);

    expect(getUrl()).toBe("/settings");
  });

  it("adds the example to the user's data and opens GO", async () => {
    const { store, getUrl } = await replayGuide();

    await pressControl("Try an example");

    expect(selectIssues(store.getState()).map((issue) => issue.isExample)).toEqual([false, true, true]);
    expect(getUrl()).toBe("/");
  });

  it("does not offer a second example", async () => {
    await replayGuide([buildIssue({ isExample: true })]);

    expect(screen.getByRole("heading", { name: "Start with a question" })).toBeVisible();
    expect(screen.queryByRole("button", { name: "Try an example" })).toBeNull();
  });
});

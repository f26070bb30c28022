import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { buildTask } from "../../../test/builders";
import { submitForm } from "../../../test/jest/accountForms";
import { advanceTime, finishAnimations, pressControl } from "../../../test/jest/interactions";
import { setWindowSize } from "../../../test/jest/layout";
import { renderApp } from "../../../test/renderApp";
import { listServerTaskTitles, listTaskTitles } from "../../../test/syncDevices";
import { createSignedInEnvironment, createSyncEnvironment, FAKE_CREDENTIALS } from "../../../test/syncEnvironment";
import { MAX_LIVE_RECORD_COUNT } from "../../core/syncProtocol";
import { REQUEST_TIMEOUT_MS } from "../../network/httpRequest";
import { PERIODIC_SYNC_INTERVAL_MS } from "../../state/sync/scheduler";

const { username, password } = FAKE_CREDENTIALS;
const UNAVAILABLE_TEXT = "Sync unavailable — data stays on this device";

const queryBadge = () => screen.queryByRole("button", { name: /^Sync status/ });
const createEnvironment = () => createSignedInEnvironment({ records: [buildTask({ title: "Queued task" })] });

async function launchApp(environment, initialUrl = "/settings") {
  const app = await renderApp({ ...environment.options, initialUrl });
  await finishAnimations();
  return { ...environment, ...app };
}

async function setSyncSwitch(isOn) {
  fireEvent(screen.getByRole("switch", { name: "Sync" }), "valueChange", isOn);
  await finishAnimations();
}

describe("the Sync group", () => {
  it("suggests signing in while signed out", async () => {
    await launchApp(createSyncEnvironment());

    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/^Sign in to have the same questions/)).toBeOnTheScreen();
  });

  it("opens sign-in when the switch is turned on while signed out", async () => {
    const { getUrl } = await launchApp(createSyncEnvironment());

    await setSyncSwitch(true);

    expect(getUrl()).toBe("/account/sign-in");
  });

  it("suggests the switch while switched off", async () => {
    await launchApp(createEnvironment());

    await setSyncSwitch(false);

    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/^Turn sync on/)).toBeOnTheScreen();
  });

  it("syncs when the switch is turned on", async () => {
    await launchApp(createSignedInEnvironment({ settings: { syncEnabled: false } }));

    await setSyncSwitch(true);

    expect(screen.getByText("Synced just now")).toBeOnTheScreen();
  });

  it("shows the waiting changes during a sync", async () => {
    const environment = createEnvironment();
    environment.connection.holdNextRequest("/sync/push");

    await launchApp(environment);

    expect(screen.getByText("Syncing · 1 change waiting")).toBeOnTheScreen();
  });

  it("shows the waiting changes while offline", async () => {
    const environment = createEnvironment();
    environment.setConnected(false);

    await launchApp(environment);

    expect(screen.getByText("Offline · 1 change waiting")).toBeOnTheScreen();
  });

  it.each([
    ["networkError", /^The server can’t be reached/],
    ["timeout", /^The server is slow to answer/],
    ["serverError", /^The server is having trouble/],
    ["rateLimited", /^The server asked for a short pause/],
    ["htmlResponse", /^Something other than your server answered/],
  ])("explains the fault %s while retrying", async (fault, message) => {
    const environment = createEnvironment();
    environment.connection.setFault(fault);

    await launchApp(environment);
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText("Retrying · 1 change waiting")).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("pulls at once on Sync now", async () => {
    const { server, store } = await launchApp(createSignedInEnvironment());
    server.addRecords(username, [buildTask({ title: "Remote task" })]);

    await pressControl("Sync now");

    expect(listTaskTitles(store)).toEqual(["Remote task"]);
  });

  it("reports a failed Sync now", async () => {
    const { setConnected } = await launchApp(createEnvironment());
    act(() => setConnected(false));

    await pressControl("Sync now");

    expect(screen.getByText(/^Couldn’t sync/)).toBeOnTheScreen();
  });
});

describe("after a 401", () => {
  function launchWithRevokedToken(initialUrl) {
    const environment = createEnvironment();
    environment.server.revokeTokens(username);
    return launchApp(environment, initialUrl);
  }

  it("suggests signing in again in Settings", async () => {
    await launchWithRevokedToken("/settings");

    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Sign in again" })).toBeOnTheScreen();
  });

  it("resumes from the tab's notice with only the password", async () => {
    const { server } = await launchWithRevokedToken("/");

    await pressControl("Sign in again");
    await submitForm("Sign in", { Password: password });

    expect(listServerTaskTitles(server)).toEqual(["Queued task"]);
  });

  it("removes the tab's notice when sync is turned off", async () => {
    await launchWithRevokedToken("/");
    expect(screen.getByText("Sync is paused")).toBeOnTheScreen();

    await pressControl("Turn off sync");

    expect(screen.queryByText("Sync is paused")).toBeNull();
  });
});

describe("a rejected change", () => {
  async function openRejectedChanges() {
    const environment = createEnvironment();
    environment.server.setLiveRecordCount(username, MAX_LIVE_RECORD_COUNT);
    await launchApp(environment);
    await pressControl("Rejected changes: 1");
    return environment;
  }

  it("is listed with the server's reason", async () => {
    await openRejectedChanges();

    expect(screen.getByRole("button", { name: "Edit: Queued task" })).toBeOnTheScreen();
    expect(screen.getByText(/records, the limit/)).toBeOnTheScreen();
  });

  it("is uploaded by Try again once the cause has ended", async () => {
    const { server } = await openRejectedChanges();
    server.setLiveRecordCount(username, 0);

    await pressControl("Try again");

    expect(screen.getByText("No rejected changes")).toBeOnTheScreen();
    expect(listServerTaskTitles(server)).toEqual(["Queued task"]);
  });
});

describe("the badge", () => {
  it.each([
    ["signed out", () => createSyncEnvironment()],
    ["switched off", () => createSignedInEnvironment({ settings: { syncEnabled: false } })],
  ])("is hidden while %s", async (_state, createHiddenEnvironment) => {
    await launchApp(createHiddenEnvironment(), "/");

    expect(queryBadge()).toBeNull();
  });

  it.each([390, 1280])("opens Settings at width %d", async (width) => {
    setWindowSize({ width });
    const { getUrl } = await launchApp(createEnvironment(), "/");

    await pressControl("Sync status: Synced just now");

    expect(getUrl()).toBe("/settings");
  });

  it("neither changes nor announces during a poll", async () => {
    const { connection } = await launchApp(createEnvironment(), "/");
    connection.holdNextResponse("/sync/pull");
    connection.requests.splice(0);
    AccessibilityInfo.announceForAccessibility.mockClear();

    await advanceTime(PERIODIC_SYNC_INTERVAL_MS);

    expect(connection.requests).toHaveLength(1);
    expect(queryBadge()).toHaveAccessibleName("Sync status: Synced just now");
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

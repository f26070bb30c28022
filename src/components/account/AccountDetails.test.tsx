import { screen } from "@testing-library/react-native";
import { millisecondsInMinute } from "date-fns/constants";

import { buildTask } from "../../../test/builders";
import { submitForm, submitSignIn } from "../../../test/jest/accountForms";
import { advanceTime, finishAnimations, pressControl } from "../../../test/jest/interactions";
import { createMemoryKeyValueStore } from "../../../test/memoryKeyValueStore";
import { renderApp } from "../../../test/renderApp";
import { listServerTaskTitles, listTaskTitles } from "../../../test/syncDevices";
import { createSignedInEnvironment, createSyncEnvironment, FAKE_CREDENTIALS } from "../../../test/syncEnvironment";

const { username, password } = FAKE_CREDENTIALS;
const NEW_PASSWORD = `new ${password}`;
const OTHER_CREDENTIALS = { username: "ren", password };
const QUEUED_TITLES = ["First", "Second"];

/** The first push never reaches the server, so both tasks are still queued. */
async function openAccount() {
  const environment = createSignedInEnvironment({ records: QUEUED_TITLES.map((title) => buildTask({ title })) });
  environment.connection.holdNextRequest("/sync/push");
  const app = await renderApp({ ...environment.options, initialUrl: "/settings" });
  await pressControl("Account: Signed in");
  return { ...environment, ...app };
}

async function confirmSignOut() {
  await pressControl("Sign out");
  await pressControl("Sign out");
}

async function signInToOtherAccount() {
  const app = await openAccount();
  app.server.addAccount(OTHER_CREDENTIALS);
  app.server.addRecords("ren", [buildTask({ title: "Task of ren" })]);
  await confirmSignOut();
  await pressControl("Sign in");
  await submitSignIn(OTHER_CREDENTIALS);
  return app;
}

describe("signing out", () => {
  it("first says how many changes are not synced", async () => {
    await openAccount();

    await pressControl("Sign out");

    expect(screen.getByText(/2 changes aren’t synced yet/)).toBeOnTheScreen();
  });

  it("keeps the queue for the next sign-in to the same account", async () => {
    const { server } = await openAccount();
    await confirmSignOut();

    await pressControl("Sign in");
    await submitSignIn();

    expect(listServerTaskTitles(server)).toEqual(QUEUED_TITLES);
  });
});

describe("signing in to another account with 2 changes queued", () => {
  it("uploads nothing before the user chooses", async () => {
    const { server } = await signInToOtherAccount();

    await advanceTime(2 * millisecondsInMinute);

    expect(screen.getByText("What about the data on this device?")).toBeOnTheScreen();
    expect(listServerTaskTitles(server, "ren")).toEqual(["Task of ren"]);
  });

  it("adds this device's data", async () => {
    const { server } = await signInToOtherAccount();

    await pressControl("Add this device’s data");

    expect(listServerTaskTitles(server, "ren")).toEqual([...QUEUED_TITLES, "Task of ren"]);
  });

  it("names what a replacement would lose", async () => {
    await signInToOtherAccount();

    await pressControl("Replace this device’s data");

    expect(screen.getByText(/including 2 changes that never synced/)).toBeOnTheScreen();
  });

  it("replaces this device's data after a confirmation", async () => {
    const { store } = await signInToOtherAccount();
    await pressControl("Replace this device’s data");

    await pressControl("Replace");

    expect(listTaskTitles(store)).toEqual(["Task of ren"]);
  });

  it("signs out and keeps the data on Cancel", async () => {
    const { store } = await signInToOtherAccount();

    await pressControl("Cancel");

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
    expect(listTaskTitles(store)).toEqual(QUEUED_TITLES);
  });

  it.each(["/", "/settings"])("offers the choice again at %s after a restart", async (url) => {
    const { server, restartApp } = await signInToOtherAccount();

    await restartApp(url);
    await pressControl("Finish switching accounts");
    await pressControl("Add this device’s data");

    expect(listServerTaskTitles(server, "ren")).toEqual([...QUEUED_TITLES, "Task of ren"]);
  });

  it("asks the same question after Switch account", async () => {
    const { server } = await openAccount();
    server.addAccount(OTHER_CREDENTIALS);

    await pressControl("Switch account");
    await submitSignIn(OTHER_CREDENTIALS);

    expect(screen.getByText(/It came from mika, and you’re signing in as ren/)).toBeOnTheScreen();
  });
});

describe("changing the password", () => {
  async function submitPasswordChange(currentPassword) {
    await pressControl("Change password");
    await submitForm("Change password", { "Current password": currentPassword, "New password": NEW_PASSWORD });
  }

  it("makes the new password valid", async () => {
    await openAccount();

    await submitPasswordChange(password);
    await confirmSignOut();
    await pressControl("Sign in");
    await submitSignIn({ username, password: NEW_PASSWORD });

    expect(screen.getByText("Synced just now")).toBeOnTheScreen();
  });

  it("reports a wrong current password beside its field", async () => {
    await openAccount();

    await submitPasswordChange("not the password");

    expect(screen.getByLabelText("Current password")).toHaveProp(
      "accessibilityHint",
      "That isn’t this account’s password.",
    );
  });

  it("explains a 401 in the form", async () => {
    const { server } = await openAccount();
    server.revokeTokens(username);

    await submitPasswordChange(password);

    expect(screen.getByText(/^Your sign-in has ended/)).toBeOnTheScreen();
  });
});

describe("deleting the account", () => {
  it("removes it from the server and keeps this device's data", async () => {
    const { server, store, getUrl } = await openAccount();

    await pressControl("Delete account");
    await submitForm("Delete account", { Password: password });

    expect(getUrl()).toBe("/settings");
    expect(server.createSnapshot()).toEqual([]);
    expect(listTaskTitles(store)).toEqual(QUEUED_TITLES);
  });

  it("keeps it after a wrong password", async () => {
    const { server } = await openAccount();

    await pressControl("Delete account");
    await submitForm("Delete account", { Password: "not the password" });

    expect(screen.getByText("That isn’t this account’s password.")).toBeOnTheScreen();
    expect(server.createSnapshot()).toHaveLength(1);
  });
});

describe("signed out", () => {
  it.each(["/account/change-password", "/account/delete", "/account/switch"])(
    "redirects %s to Settings",
    async (initialUrl) => {
      const { getUrl } = await renderApp({ initialUrl });

      await finishAnimations();

      expect(getUrl()).toBe("/settings");
    },
  );

  it("makes no request in two minutes of use", async () => {
    const { options, connection } = createSyncEnvironment();
    await renderApp({ ...options, records: [buildTask()] });

    await pressControl("Settings");
    await pressControl("Sign in");
    await pressControl("Cancel");
    await advanceTime(2 * millisecondsInMinute);

    expect(connection.requests).toEqual([]);
  });

  it("erases a token that outlived a reinstall, without a request", async () => {
    const { options, connection } = createSignedInEnvironment();

    const { store } = await renderApp({ ...options, keyValueStore: createMemoryKeyValueStore() });
    await advanceTime(millisecondsInMinute);

    expect(store.getState().sync.sessionStatus).toBe("signedOut");
    expect(await options.tokenStore.readToken()).toBeNull();
    expect(connection.requests).toEqual([]);
  });
});

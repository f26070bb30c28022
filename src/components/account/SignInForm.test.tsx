import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { buildTask } from "../../../test/builders";
import { createFakeSyncServer } from "../../../test/fakeSyncServer";
import { fillFields, submitForm, submitSignIn } from "../../../test/jest/accountForms";
import { finishAnimations, pressControl } from "../../../test/jest/interactions";
import { renderApp } from "../../../test/renderApp";
import { listRequestPaths, listServerTaskTitles } from "../../../test/syncDevices";
import { createSyncEnvironment, FAKE_CREDENTIALS } from "../../../test/syncEnvironment";

const { username, password } = FAKE_CREDENTIALS;

async function openForm(rowName, { allowSignUp, ...options } = {}) {
  const environment = createSyncEnvironment(createFakeSyncServer({ allowSignUp }));
  environment.server.addAccount(FAKE_CREDENTIALS);
  const app = await renderApp({ ...environment.options, initialUrl: "/settings", ...options });
  await pressControl(rowName);
  return { ...environment, ...app };
}

function expectFieldError(label, message) {
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.accessibilityHint).toMatch(message);
}

describe("signing in", () => {
  it("returns to Settings and uploads this device's records", async () => {
    const { server, getUrl } = await openForm("Sign in", { records: [buildTask({ title: "Local task" })] });

    await submitSignIn();

    expect(getUrl()).toBe("/settings");
    expect(listServerTaskTitles(server)).toEqual(["Local task"]);
  });

  it("accepts a username typed in full-width capitals", async () => {
    await openForm("Sign in");

    await submitSignIn({ username: "ＭＩＫＡ ", password });

    expect(screen.getByText("Synced just now")).toBeOnTheScreen();
  });

  it("reports a wrong password beside its field and keeps the typed text", async () => {
    await openForm("Sign in");

    await submitSignIn({ username, password: "not the password" });

    expectFieldError("Password", "That username and password don’t match.");
    expect(screen.getByLabelText("Username")).toHaveDisplayValue(username);
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("not the password");
  });

  it.each([
    ["rateLimited", "Too many attempts. Try again in a minute."],
    ["networkError", /^The server can’t be reached/],
    ["serverError", /^The server is having trouble/],
    ["htmlResponse", /^That isn’t a Toido server/],
  ])("explains the fault %s and succeeds on the next attempt", async (fault, message) => {
    const { connection, getUrl } = await openForm("Sign in");
    connection.failNextRequest(fault);
    await submitSignIn();
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressControl("Sign in");

    expect(getUrl()).toBe("/settings");
  });
});

describe("the server address", () => {
  it.each([
    ["", "Fill this in to continue."],
    ["ftp://sync.toido.test", "Enter an address like sync.example.com."],
    ["http://sync.toido.test", /^Plain http would expose your password/],
  ])("refuses %j without a request", async (address, message) => {
    const { connection } = await openForm("Sign in", { defaultServerUrl: null });
    await fillFields({ "Server address": address });

    await submitSignIn();

    expectFieldError("Server address", message);
    expect(connection.requests).toEqual([]);
  });

  it("can replace the default server, and stays selected after a 401", async () => {
    const { connection } = await openForm("Sign in");
    await pressControl("Server: sync.toido.test");
    await fillFields({ "Server address": "home.toido.test" });
    connection.failNextRequest("unauthorized", "/sync/pull");

    await submitSignIn();
    await pressControl("Sign in again");

    expect(connection.requests[0].url).toBe("https://home.toido.test/auth/session");
    expect(screen.getByRole("button", { name: "Server: home.toido.test" })).toBeOnTheScreen();
  });
});

describe("creating an account", () => {
  it.each([
    ["Username", "mi", "Use at least 3 characters."],
    ["Username", "m".repeat(33), "Keep it within 32 characters."],
    ["Username", "ren@example.com", /^Use only a–z/],
    ["Username", username, "That name is taken. Try another."],
    ["Password", "too short", "Use at least 10 characters."],
  ])("explains why %s %j is refused", async (label, text, message) => {
    await openForm("Create account");

    await submitForm("Create account", { Username: "ren", Password: password, [label]: text });

    expectFieldError(label, message);
  });

  it("explains that sign-up is disabled", async () => {
    await openForm("Create account", { allowSignUp: false });

    await submitForm("Create account", { Username: "ren", Password: password });

    expect(screen.getByText(/^This server isn’t taking new accounts/)).toBeOnTheScreen();
  });

  it("says what the server stores", async () => {
    await openForm("Create account");

    expect(screen.getByText(/^The server stores your username/)).toBeOnTheScreen();
  });

  it("keeps the username and drops the errors when the user signs in instead", async () => {
    const { getUrl } = await openForm("Create account");
    await submitForm("Create account", { Username: username, Password: "short" });

    await pressControl("I have an account");
    await submitForm("Sign in", { Password: password });

    expect(getUrl()).toBe("/settings");
  });
});

describe("the fields", () => {
  it.each([
    ["Sign in", "Username", "username"],
    ["Sign in", "Password", "current-password"],
    ["Create account", "Password", "new-password"],
  ])("in %s, marks %s for password managers", async (rowName, label, expected) => {
    await openForm(rowName);

    expect(screen.getByLabelText(label)).toHaveProp("autoComplete", expected);
  });

  it("reveals the password on request", async () => {
    await openForm("Sign in");
    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

    await pressControl("Show password");

    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
  });

  it("moves focus to the next field on Enter", async () => {
    await openForm("Sign in");

    fireEvent(screen.getByLabelText("Username"), "submitEditing");
    await finishAnimations();

    expect(TextInput.prototype.focus.mock.contexts.at(-1).props["aria-label"]).toBe("Password");
  });

  it("sends one request when Enter is pressed twice in the last field", async () => {
    const environment = await openForm("Sign in");
    await fillFields({ Username: username, Password: password });

    fireEvent(screen.getByLabelText("Password"), "submitEditing");
    fireEvent(screen.getByLabelText("Password"), "submitEditing");
    await finishAnimations();

    expect(listRequestPaths(environment)).toEqual(["/auth/session", "/sync/pull"]);
  });
});

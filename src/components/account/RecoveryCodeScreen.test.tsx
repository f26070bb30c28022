import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";

import { submitForm } from "../../../test/jest/accountForms";
import { finishAnimations, pressControl } from "../../../test/jest/interactions";
import { renderApp } from "../../../test/renderApp";
import { createSyncEnvironment, FAKE_CREDENTIALS } from "../../../test/syncEnvironment";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const { username, password } = FAKE_CREDENTIALS;
const CODE_PATTERN = /^(\w{4} ){5}\w{4}$/;

const getDisplayedCode = () => screen.getByText(CODE_PATTERN).props.children.replaceAll(" ", "-");

async function openSettings() {
  const environment = createSyncEnvironment();
  return { ...environment, ...(await renderApp({ ...environment.options, initialUrl: "/settings" })) };
}

async function submitNewAccount() {
  await pressControl("Create account");
  await submitForm("Create account", { Username: username, Password: password });
}

async function submitPasswordReset(recoveryCode) {
  await pressControl("Sign in");
  await pressControl("Forgot password?");
  await submitForm("Reset password", {
    Username: username,
    "Recovery code": recoveryCode,
    "New password": `new ${password}`,
  });
}

describe("the recovery code of a new account", () => {
  it("can be copied", async () => {
    await openSettings();
    await submitNewAccount();

    await pressControl("Copy code");

    expect(setStringAsync).toHaveBeenLastCalledWith(getDisplayedCode());
  });

  it("is in neither the URL, the store nor storage", async () => {
    const { getUrl, store, keyValueStore, options } = await openSettings();

    await submitNewAccount();

    const retainedValues = [
      getUrl(),
      store.getState(),
      [...keyValueStore.values],
      await options.tokenStore.readToken(),
    ];
    expect(JSON.stringify(retainedValues)).not.toContain(getDisplayedCode());
  });

  it("stays on screen until the user confirms that it is saved", async () => {
    await openSettings();
    await submitNewAccount();

    act(() => router.back());
    await finishAnimations();

    expect(screen.getByText(CODE_PATTERN)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
  });

  it("closes with Done once it is saved", async () => {
    const { getUrl } = await openSettings();
    await submitNewAccount();

    fireEvent(screen.getByRole("switch", { name: "I’ve saved this code" }), "valueChange", true);
    await pressControl("Done");

    expect(getUrl()).toBe("/settings");
  });

  it("is shown although Cancel was pressed during the request", async () => {
    const { connection } = await openSettings();
    const response = connection.holdNextResponse("/auth/account");
    await submitNewAccount();

    await pressControl("Cancel");
    response.release();
    await finishAnimations();

    expect(screen.getByText(CODE_PATTERN)).toBeOnTheScreen();
  });
});

describe("resetting the password", () => {
  it("accepts the code in lowercase with spaces, and shows a new one", async () => {
    const { server } = await openSettings();
    const { recoveryCode } = server.addAccount(FAKE_CREDENTIALS);

    await submitPasswordReset(recoveryCode.toLowerCase().replaceAll("-", " "));

    expect(screen.getByText(/the old code no longer works/)).toBeOnTheScreen();
    expect(getDisplayedCode()).not.toBe(recoveryCode);
  });

  it.each([
    ["ABCD-1234", "A recovery code has 24 letters and digits."],
    ["Z".repeat(24), "That username and recovery code don’t match."],
  ])("explains beside the field why the code %s is refused", async (recoveryCode, message) => {
    const { server } = await openSettings();
    server.addAccount(FAKE_CREDENTIALS);

    await submitPasswordReset(recoveryCode);

    expect(screen.getByLabelText("Recovery code")).toHaveProp("accessibilityHint", message);
  });
});

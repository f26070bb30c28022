import { buildTask } from "../test/builders";
import { expect, test } from "./fixtures";
import {
  createAccount,
  generateCredentials,
  saveRecoveryCode,
  submitForm,
  submitSignIn,
  waitUntilSynced,
} from "./support/accounts";

test.use({ expectedErrorPattern: /status of 401/ });

test("creates an account by keyboard, through the submit event of a form element", async ({ page, openApp }) => {
  const { username, password } = generateCredentials();
  await openApp({ path: "/account/create" });
  await expect(page.getByLabel("Username")).toBeFocused();
  const submittedHints = page.evaluate(
    () =>
      new Promise((resolve) => {
        document.addEventListener("submit", ({ target }) =>
          resolve([...target.querySelectorAll("input")].map((input) => input.autocomplete)),
        );
      }),
  );

  await page.keyboard.type(`${username}\n`);
  await expect(page.getByLabel("Password", { exact: true })).toBeFocused();
  await page.keyboard.type(`${password}\n`);

  expect(await submittedHints).toEqual(["username", "new-password"]);
  await expect(page.getByRole("heading", { name: "Save your recovery code" })).toBeVisible();
  await expect(page).toHaveURL("/account/create");
});

test("keeps the recovery code on screen after Escape", async ({ page, openApp }) => {
  const { username, password } = generateCredentials();
  await openApp({ path: "/account/create" });
  await submitForm(page, { Username: username, Password: password });
  await page.getByRole("button", { name: "Copy code" }).waitFor();

  await page.keyboard.press("Escape");

  await expect(page.getByText("Save your code first.").first()).toBeVisible();
  await expect(page.getByRole("button", { name: "Copy code" })).toBeVisible();
});

test("signs in from onboarding and shows the account's tasks", async ({ page, openSecondDevice }) => {
  const otherPage = await openSecondDevice({ records: [buildTask({ title: "Call the supplier" })] });
  const { username, password } = await createAccount(otherPage);
  await page.goto("/");

  await page.getByRole("button", { name: "Sign in" }).click();
  await submitForm(page, { Username: username, Password: password });

  await expect(page.getByText("Call the supplier")).toBeVisible();
});

test("resets the password with the recovery code, which pauses sync on the other device", async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  await openApp();
  const { username, password, recoveryCode } = await createAccount(page);
  const otherPage = await openSecondDevice({ path: "/account/sign-in" });

  await otherPage.getByRole("button", { name: "Forgot password?" }).click();
  await submitForm(otherPage, { Username: username, "Recovery code": recoveryCode, "New password": `new ${password}` });

  expect(await saveRecoveryCode(otherPage)).not.toBe(recoveryCode);
  await waitUntilSynced(otherPage);
  await page.reload();
  await expect(page.getByText("Sync is paused")).toBeVisible();
});

test("deletes the account, after which its password is refused", async ({ page, openApp }) => {
  await openApp();
  const credentials = await createAccount(page);
  await page.goto("/settings");
  await page.getByRole("button", { name: "Account: Signed in" }).click();

  await page.getByRole("button", { name: "Delete account" }).click();
  await submitForm(page, { Password: credentials.password });

  await expect(page.getByText("Sync unavailable — data stays on this device")).toBeVisible();
  await expect(page).toHaveURL("/settings");
  await submitSignIn(page, credentials);
  await expect(page.getByText("That username and password don’t match.")).toBeVisible();
});

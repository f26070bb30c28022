import { expect, type Locator, type Page } from "@playwright/test";

import type { SignInRequest } from "../../src/core/accountProtocol";
import { generateCredentials } from "../../test/server/testApi";

export { generateCredentials };

export function getSyncBadge(page: Page): Locator {
  return page.getByRole("button", { name: /^Sync status/ });
}

export async function waitUntilSynced(page: Page): Promise<void> {
  await expect(getSyncBadge(page)).toHaveAccessibleName("Sync status: Synced just now");
}

/** Fills the fields in order and presses Enter in the last one. */
export async function submitForm(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
  await page.keyboard.press("Enter");
}

/** Returns the displayed recovery code and closes its screen. */
export async function saveRecoveryCode(page: Page): Promise<string> {
  const recoveryCode = await page.getByText(/^(\w{4} ){5}\w{4}$/).innerText();
  await page.getByRole("switch", { name: "I’ve saved this code" }).click();
  await page.getByRole("button", { name: "Done", exact: true }).click();
  return recoveryCode;
}

export async function createAccount(page: Page): Promise<SignInRequest & { recoveryCode: string }> {
  const { username, password } = generateCredentials();
  await page.goto("/account/create");
  await submitForm(page, { Username: username, Password: password });
  const recoveryCode = await saveRecoveryCode(page);
  await waitUntilSynced(page);
  return { username, password, recoveryCode };
}

export async function submitSignIn(page: Page, { username, password }: SignInRequest): Promise<void> {
  await page.goto("/account/sign-in");
  await submitForm(page, { Username: username, Password: password });
}

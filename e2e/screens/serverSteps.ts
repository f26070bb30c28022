import type { Page } from "@playwright/test";
import { addHours } from "date-fns/addHours";
import type { TFunction } from "i18next";

import type { SignInRequest } from "../../src/core/accountProtocol";
import type { SyncRecord } from "../../src/core/records";
import { createNextVersion } from "../../src/core/versions";
import { createSyncClient, type SyncClient } from "../../src/network/syncClient";
import { TEST_DEVICE_ID, TEST_NOW } from "../../test/builders";
import type { Step } from "./scenario";
import { fillField, pressKey } from "./steps";

const MAX_PASSWORD_ATTEMPT_COUNT = 10;

function createClient(page: Page): SyncClient {
  return createSyncClient(fetch, new URL(page.url()).origin);
}

async function createToken(page: Page, credentials: SignInRequest): Promise<string> {
  const result = await createClient(page).signIn(credentials);
  if (!result.ok) {
    throw new Error(`Sign-in as ${credentials.username} failed: ${JSON.stringify(result)}`);
  }
  return result.value.token;
}

export function submitCredentials(t: TFunction, { username, password }: SignInRequest): Step[] {
  return [
    fillField(t("account.field.username"), username),
    fillField(t("account.field.password"), password),
    pressKey("Enter"),
  ];
}

export function registerAccount(credentials: SignInRequest): Step {
  return (page) => createClient(page).createAccount(credentials);
}

export function exhaustPasswordAttempts({ username }: SignInRequest): Step {
  return async (page) => {
    for (let attemptCount = 0; attemptCount < MAX_PASSWORD_ATTEMPT_COUNT; attemptCount++) {
      await createClient(page).signIn({ username, password: "wrong password" });
    }
  };
}

/** Changes the password as another device, which revokes the token of the page. */
export function revokeSession(credentials: SignInRequest): Step {
  const { password } = credentials;
  return async (page) =>
    createClient(page).changePassword(await createToken(page, credentials), {
      currentPassword: password,
      newPassword: `new ${password}`,
    });
}

/** Pushes `record` as another device, with a version that is newer than any edit in the page. */
export function pushRemoteChange(credentials: SignInRequest, record: SyncRecord): Step {
  const version = createNextVersion(record, addHours(TEST_NOW, 1).toISOString(), TEST_DEVICE_ID);
  return async (page) =>
    createClient(page).pushRecords(await createToken(page, credentials), [{ ...record, ...version }]);
}

export const goOffline: Step = (page) => page.context().setOffline(true);

/** The app syncs at once when it reconnects. */
export const goOnline: Step = (page) => page.context().setOffline(false);

export function suspendRequests(urlPattern: string): Step {
  return (page) => page.route(urlPattern, () => undefined);
}

export function abortRequests(urlPattern: string): Step {
  return (page) => page.route(urlPattern, (route) => route.abort());
}

export const restoreRequests: Step = (page) => page.unrouteAll();

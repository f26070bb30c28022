import { generateCredentials } from "../../support/accounts";
import type { CatalogContext, Scenario } from "../scenario";
import { abortRequests, exhaustPasswordAttempts, registerAccount, submitCredentials } from "../serverSteps";
import { pressControl } from "../steps";

function buildSignInScenario({ t }: CatalogContext): Scenario {
  const credentials = generateCredentials();
  const submitSteps = submitCredentials(t, credentials);
  return {
    name: "sign-in",
    path: "/account/sign-in",
    expectedErrorPattern: /status of (401|429)|ERR_FAILED/,
    states: [
      { name: "form", expectedText: t("account.signIn.intro") },
      { name: "wrong-password", steps: submitSteps, expectedText: t("account.error.invalidCredentials") },
      {
        name: "too-many-attempts",
        steps: [exhaustPasswordAttempts(credentials), ...submitSteps],
        expectedText: t("account.error.rateLimited", { count: 15 }),
      },
      {
        name: "unreachable",
        steps: [abortRequests("**/auth/*"), ...submitSteps],
        expectedText: t("account.error.unreachable"),
      },
      {
        name: "reset-password",
        steps: [pressControl(t("account.resetPassword.link"))],
        expectedText: t("account.resetPassword.intro"),
      },
    ],
  };
}

function buildAccountScenario({ t }: CatalogContext): Scenario {
  const otherCredentials = generateCredentials();
  const pressCancel = pressControl(t("common.cancel"));
  return {
    name: "account",
    path: "/settings",
    expectedErrorPattern: /status of 409/,
    states: [
      { name: "create", steps: [pressControl(t("account.create.title"))], expectedText: t("account.create.intro") },
      {
        name: "name-taken",
        steps: [registerAccount(otherCredentials), ...submitCredentials(t, otherCredentials)],
        expectedText: t("account.error.usernameTaken"),
      },
      {
        name: "recovery-code",
        steps: submitCredentials(t, generateCredentials()),
        expectedText: t("account.recoveryCode.intro"),
      },
      {
        name: "details",
        steps: [
          pressControl(t("account.recoveryCode.saved")),
          pressControl(t("common.done")),
          pressControl(t("common.labeledValue", { label: t("account.title"), value: t("account.signedIn") })),
        ],
        expectedText: t("account.changePassword.title"),
      },
      {
        name: "change-password",
        steps: [pressControl(t("account.changePassword.title"))],
        expectedText: t("account.changePassword.intro"),
      },
      {
        name: "delete",
        steps: [pressCancel, pressControl(t("account.delete.title"))],
        expectedText: t("account.delete.intro"),
      },
      {
        name: "sign-out",
        steps: [pressCancel, pressControl(t("account.signOut.label"))],
        expectedText: t("account.signOut.message"),
      },
      {
        name: "switch",
        steps: [pressCancel, pressControl(t("account.switch.title")), ...submitCredentials(t, otherCredentials)],
        expectedText: t("account.switch.heading"),
      },
    ],
  };
}

export function listAccountScenarios(context: CatalogContext): Scenario[] {
  return [buildSignInScenario(context), buildAccountScenario(context)];
}

import { addDays } from "date-fns/addDays";
import type { TFunction } from "i18next";

import type { SignInRequest } from "../../../src/core/accountProtocol";
import { buildTombstone, TEST_NOW } from "../../../test/builders";
import { generateCredentials } from "../../support/accounts";
import { repeatToLength } from "../sample";
import type { CatalogContext, Scenario, Step } from "../scenario";
import {
  abortRequests,
  goOffline,
  goOnline,
  pushRemoteChange,
  registerAccount,
  restoreRequests,
  revokeSession,
  submitCredentials,
  suspendRequests,
} from "../serverSteps";
import { fillField, goBack, pressControl, pressKey } from "../steps";

/** Starts at the sign-in form, and ends when the server has answered the first push. */
function signInAndSync(t: TFunction, credentials: SignInRequest): Step {
  return async (page) => {
    const pushResponse = page.waitForResponse("**/sync/push", { timeout: 0 });
    for (const runStep of [registerAccount(credentials), ...submitCredentials(t, credentials)]) {
      await runStep(page);
    }
    await pushResponse;
  };
}

function buildFirstSyncScenario({ t }: CatalogContext): Scenario {
  const credentials = generateCredentials();
  return {
    name: "sync-first",
    path: "/account/sign-in",
    records: [],
    states: [
      {
        name: "go",
        steps: [registerAccount(credentials), suspendRequests("**/sync/*"), ...submitCredentials(t, credentials)],
        expectedText: t("go.firstSync.title"),
      },
      {
        name: "settings",
        steps: [pressControl(t("navigation.settings")), pressControl(t("sync.syncNow"))],
        expectedText: t("sync.status.syncing"),
      },
    ],
  };
}

function buildStatusScenario({ t, sample }: CatalogContext): Scenario {
  const credentials = generateCredentials();
  const toggleSync = pressControl(t("sync.title"));
  return {
    name: "sync",
    path: "/account/sign-in",
    expectedErrorPattern: /status of 401|ERR_FAILED|ERR_INTERNET_DISCONNECTED/,
    states: [
      {
        name: "offline-badge",
        steps: [
          signInAndSync(t, credentials),
          pressControl(t("navigation.inbox")),
          goOffline,
          fillField(t("inbox.capture.label"), sample.droppedTask.title),
          pressKey("Enter"),
        ],
        expectedText: sample.droppedTask.title,
      },
      { name: "offline", steps: [pressControl(t("navigation.settings"))], expectedText: t("sync.nextStep.offline") },
      { name: "retrying", steps: [abortRequests("**/sync/*"), goOnline], expectedText: t("sync.failure.unreachable") },
      { name: "switched-off", steps: [toggleSync], expectedText: t("sync.nextStep.switchedOff") },
      { name: "synced", steps: [restoreRequests, toggleSync], expectedText: t("sync.status.synced", { time: "" }) },
      {
        name: "session-expired",
        steps: [goOffline, revokeSession(credentials), goOnline],
        expectedText: t("sync.nextStep.sessionExpired"),
      },
      { name: "session-expired-notice", steps: [goBack], expectedText: t("sync.notice.sessionExpired") },
    ],
  };
}

function buildConflictScenario({ t, sample }: CatalogContext): Scenario {
  const credentials = generateCredentials();
  const { todayTask, unlinkedTask, subIssueTask } = sample;
  const invalidTask = { ...unlinkedTask, note: repeatToLength(unlinkedTask.title, 1100) };
  return {
    name: "sync-conflict",
    path: "/account/sign-in",
    records: [sample.focusIssue, todayTask, invalidTask],
    expectedErrorPattern: /ERR_INTERNET_DISCONNECTED/,
    states: [
      {
        name: "notice",
        steps: [
          signInAndSync(t, credentials),
          pressControl(todayTask.title),
          goOffline,
          fillField(t("common.fieldName.note"), sample.subIssue.hypothesis),
          pressControl(t("common.save")),
          pushRemoteChange(credentials, { ...todayTask, note: subIssueTask.title }),
          goOnline,
        ],
        expectedText: t("sync.notice.replacedTextTitle"),
      },
      {
        name: "replaced-text",
        steps: [pressControl(t("sync.notice.compare"))],
        expectedText: t("sync.replacedText.subtitle"),
      },
      {
        name: "deleted-elsewhere",
        steps: [
          goBack,
          pressControl(todayTask.title),
          goOffline,
          pushRemoteChange(
            credentials,
            buildTombstone({ type: "task", id: todayTask.id, updatedAt: addDays(TEST_NOW, 1).toISOString() }),
          ),
          goOnline,
        ],
        expectedText: t("tasks.editor.deletedElsewhere"),
      },
      {
        name: "rejected-change",
        steps: [
          pressControl(t("common.cancel")),
          pressControl(t("navigation.settings")),
          pressControl(t("common.labeledValue", { label: t("sync.rejected.title"), value: 1 })),
        ],
        expectedText: t("sync.rejected.subtitle"),
      },
    ],
  };
}

export function listSyncScenarios(context: CatalogContext): Scenario[] {
  return [buildFirstSyncScenario(context), buildStatusScenario(context), buildConflictScenario(context)];
}

import { getDocumentKey } from "../../../src/storage/storageFormat";
import { buildTask } from "../../../test/builders";
import { setWritesFailing } from "../../support/storageFaults";
import type { CatalogContext, Scenario } from "../scenario";
import { downloadUpdate, fillField, pressControl, pressInNewWindow, pressKey } from "../steps";

export function listLaunchScenarios({ t, sample }: CatalogContext): Scenario[] {
  const showNextCard = pressControl(t("onboarding.nextCard"));
  return [
    {
      name: "onboarding",
      path: "/",
      records: [],
      settings: { onboardingDone: false },
      states: [
        { name: "card-1", expectedText: t("onboarding.cards.question.message") },
        { name: "card-2", steps: [showNextCard], expectedText: t("onboarding.cards.focus.message") },
        { name: "card-3", steps: [showNextCard], expectedText: t("onboarding.cards.routine.message") },
        { name: "example", steps: [pressControl(t("onboarding.tryExample"))], expectedText: t("go.otherTasks") },
        {
          name: "delete-example",
          steps: [pressControl(t("navigation.settings")), pressControl(t("settings.deleteExample.label"))],
          expectedText: t("settings.deleteExample.title"),
        },
        {
          name: "replay",
          steps: [pressControl(t("common.cancel")), pressControl(t("settings.replayGuide"))],
          expectedText: t("onboarding.cards.question.message"),
        },
      ],
    },
    {
      name: "launch-unreadable",
      path: "/",
      storedValues: [[getDocumentKey("settings"), "{"]],
      states: [{ name: "data", expectedText: t("launch.unreadable.title") }],
    },
    {
      name: "launch-newer",
      path: "/",
      storedValues: [[getDocumentKey("settings"), JSON.stringify({ formatVersion: 999 })]],
      states: [{ name: "data", expectedText: t("launch.newerFormat.title") }],
    },
    {
      name: "launch-render",
      path: "/completed",
      records: [buildTask({ status: "done", doneAt: "not a date" })],
      expectedErrorPattern: /Invalid time value/,
      states: [{ name: "error", expectedText: t("launch.renderError.title") }],
    },
    {
      name: "browser",
      path: "/",
      hasServiceWorker: true,
      states: [
        { name: "update", steps: [downloadUpdate], expectedText: t("launch.update.title") },
        {
          name: "other-window",
          steps: [pressInNewWindow(t("launch.otherWindow.acquire"))],
          expectedText: t("launch.otherWindow.title"),
        },
      ],
    },
    {
      name: "launch",
      path: "/no/such/page",
      states: [
        { name: "unknown-route", expectedText: t("navigation.notFound.title") },
        {
          name: "not-saved",
          steps: [
            pressControl(t("navigation.notFound.action")),
            pressControl(t("navigation.inbox")),
            (page) => setWritesFailing(page, true),
            fillField(t("inbox.capture.label"), sample.droppedTask.title),
            pressKey("Enter"),
          ],
          expectedText: t("launch.notSaved.title"),
        },
      ],
    },
  ];
}

import backup from "../../../test/fixtures/backupFormat1.json";
import type { CatalogContext, Scenario } from "../scenario";
import { chooseFile, closeOverlay, goBack, pressControl, scrollToText } from "../steps";

export function listSettingsScenarios({ t }: CatalogContext): Scenario[] {
  return [
    {
      name: "settings",
      path: "/settings",
      states: [
        { name: "top", expectedText: t("sync.nextStep.signedOut") },
        {
          name: "appearance",
          steps: [
            pressControl(
              t("common.labeledValue", { label: t("settings.theme.label"), value: t("settings.theme.system") }),
            ),
          ],
          expectedText: t("settings.theme.dark"),
        },
        {
          name: "bottom",
          steps: [closeOverlay, scrollToText(t("settings.version"))],
          expectedText: t("settings.version"),
        },
        {
          name: "shortcuts",
          steps: [pressControl(t("desktop.shortcutList"))],
          expectedText: t("desktop.groups.global"),
        },
        {
          name: "privacy",
          steps: [closeOverlay, pressControl(t("settings.privacy.title"))],
          expectedText: t("settings.privacy.summary"),
        },
        {
          name: "delete-all",
          steps: [goBack, pressControl(t("settings.deleteAll.label"))],
          expectedText: t("settings.deleteAll.message"),
        },
      ],
    },
    {
      name: "backup",
      path: "/settings/backup",
      states: [
        { name: "start", expectedText: t("backup.export.description") },
        {
          name: "invalid-file",
          steps: [chooseFile(t("backup.import.action"), "{}")],
          expectedText: t("backup.error.notBackup"),
        },
        {
          name: "preview",
          steps: [chooseFile(t("backup.import.action"), JSON.stringify(backup))],
          expectedText: t("backup.preview.title"),
        },
        {
          name: "imported",
          steps: [pressControl(t("backup.preview.action"))],
          expectedText: t("backup.import.doneTitle"),
        },
      ],
    },
  ];
}

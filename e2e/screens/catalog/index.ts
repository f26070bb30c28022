import { createI18n, type Language } from "../../../src/i18n/createI18n";
import { buildSample } from "../sample";
import type { Scenario } from "../scenario";
import { listAccountScenarios } from "./account";
import { listEditorScenarios } from "./editors";
import { listIssueScenarios } from "./issues";
import { listLaunchScenarios } from "./launch";
import { listLongTextScenarios } from "./longText";
import { listReviewScenarios } from "./review";
import { listSettingsScenarios } from "./settings";
import { listSyncScenarios } from "./sync";
import { listTaskScenarios } from "./tasks";

const SCENARIO_SOURCES = [
  listLaunchScenarios,
  listTaskScenarios,
  listIssueScenarios,
  listEditorScenarios,
  listReviewScenarios,
  listSettingsScenarios,
  listAccountScenarios,
  listSyncScenarios,
  listLongTextScenarios,
];

/** Every state of every screen, with the labels and the sample data of `language`. */
export function buildCatalog(language: Language): Scenario[] {
  const sample = buildSample(language);
  const { t } = createI18n(language);
  return SCENARIO_SOURCES.flatMap((listScenarios) => listScenarios({ t, sample })).map((scenario) => ({
    records: sample.records,
    ...scenario,
  }));
}

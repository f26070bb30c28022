import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { SeedData } from "../../test/storedValues";
import type { Sample } from "./sample";

export type Step = (page: Page) => Promise<unknown>;

interface ScreenState {
  name: string;
  /** Lead from the scenario's previous state to this one. */
  steps?: Step[];
  /** Text that is visible once the state is reached. */
  expectedText: string;
}

/** States that one launch of the app passes through. `records` defaults to the sample account. */
export interface Scenario extends SeedData {
  name: string;
  path: string;
  /** Written over the seed, for data that the app cannot produce. */
  storedValues?: [key: string, value: string][];
  /** Matches the console errors that the scenario provokes. */
  expectedErrorPattern?: RegExp;
  hasServiceWorker?: boolean;
  states: ScreenState[];
}

export interface CatalogContext {
  t: TFunction;
  sample: Sample;
}

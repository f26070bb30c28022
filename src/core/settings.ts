import * as z from "zod/mini";

import { timestampSchema } from "./recordSchemas";
import { WEEK_START_DAYS } from "./weeks";

export const LANGUAGE_SETTINGS = ["system", "en", "ja"] as const;
export const THEME_SETTINGS = ["system", "light", "dark"] as const;

export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS),
  theme: z.enum(THEME_SETTINGS),
  weekStartDay: z.literal(WEEK_START_DAYS),
  onboardingDone: z.boolean(),
  syncEnabled: z.boolean(),
  lastSyncAt: z.nullable(timestampSchema),
  singleKeyShortcutsEnabled: z.boolean(),
});

/** Device-local: never synced or exported. */
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: "system",
  theme: "system",
  weekStartDay: 1,
  onboardingDone: false,
  syncEnabled: false,
  lastSyncAt: null,
  singleKeyShortcutsEnabled: true,
};

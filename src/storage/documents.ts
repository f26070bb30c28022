import * as z from "zod/mini";

import { answeredFocusSchema } from "../core/answeredFocus";
import { uuidSchema } from "../core/recordSchemas";
import { reviewDraftSchema } from "../core/review";
import { settingsSchema } from "../core/settings";
import { syncStateSchema } from "../core/syncState";
import { viewStateSchema } from "../core/viewState";

/** The device-local values that are not records. Each has its own storage key. */
export const documentsSchema = z.object({
  deviceId: uuidSchema,
  settings: settingsSchema,
  view: viewStateSchema,
  reviewDraft: z.nullable(reviewDraftSchema),
  answeredFocus: z.nullable(answeredFocusSchema),
  sync: syncStateSchema,
});

export type Documents = z.infer<typeof documentsSchema>;

export const DOCUMENT_NAMES = z.keyof(documentsSchema).options;

import * as z from "zod/mini";

import { findLengthError, normalizeText, TEXT_LIMITS, type TextFieldName } from "./text";

export const RECORD_TYPES = ["issue", "task", "focusWeek", "weeklyReview", "dropLogEntry"] as const;
export const MIN_LEVERAGE = 1;
export const MAX_LEVERAGE = 5;
export const MAX_FOCUS_ISSUE_COUNT = 2;

export const uuidSchema = z
  .string()
  .check(z.regex(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, "Expected a lowercase UUID"));

/** The fixed width (UTC, milliseconds) makes string order equal to time order. */
export const timestampSchema = z.iso.datetime({
  precision: 3,
  error: "Expected an ISO 8601 UTC time with milliseconds",
});

const focusWeekIdSchema = z.string().check(z.regex(/^focusWeek:\d{4}-\d\d-\d\d$/, "Expected focusWeek:<yyyy-MM-dd>"));
const leverageSchema = z.int().check(z.gte(MIN_LEVERAGE), z.lte(MAX_LEVERAGE));

function createTextSchema(fieldName: TextFieldName): z.ZodMiniString<string> {
  const limits = TEXT_LIMITS[fieldName];
  return z.string().check(
    z.overwrite(normalizeText),
    z.refine(
      (text) => findLengthError(text, limits) === null,
      `Expected ${limits.minLength} to ${limits.maxLength} characters`,
    ),
  );
}

export const conclusionSchema = createTextSchema("conclusion");

/** The fields that the issue editor sets. */
export const issueInputSchema = z.object({
  question: createTextSchema("question"),
  hypothesis: createTextSchema("hypothesis"),
  leverage: leverageSchema,
  parentId: z.nullable(uuidSchema),
});

/** The fields that the task editor sets. */
export const taskInputSchema = z.object({
  title: createTextSchema("title"),
  note: createTextSchema("note"),
  today: z.boolean(),
  issueId: z.nullable(uuidSchema),
});

const versionShape = {
  updatedAt: timestampSchema,
  deviceId: uuidSchema,
  versionVector: z.record(uuidSchema, timestampSchema),
};

const liveRecordShape = { id: uuidSchema, ...versionShape, deleted: z.literal(false) };

export const issueSchema = z.object({
  type: z.literal("issue"),
  ...liveRecordShape,
  ...issueInputSchema.shape,
  conclusion: z.nullable(conclusionSchema),
  status: z.enum(["open", "answered", "dropped"]),
  statusBeforeDrop: z.nullable(z.enum(["open", "answered"])),
  sortOrder: z.number(),
  changePromptShown: z.boolean(),
  isExample: z.boolean(),
  createdAt: timestampSchema,
  answeredAt: z.nullable(timestampSchema),
});

export const taskSchema = z.object({
  type: z.literal("task"),
  ...liveRecordShape,
  ...taskInputSchema.shape,
  status: z.enum(["open", "done", "dropped"]),
  statusBeforeDrop: z.nullable(z.enum(["open", "done"])),
  sortOrder: z.number(),
  isExample: z.boolean(),
  createdAt: timestampSchema,
  doneAt: z.nullable(timestampSchema),
});

export function getFocusWeekId(weekStart: string): string {
  return `focusWeek:${weekStart}`;
}

export const focusWeekSchema = z
  .object({
    type: z.literal("focusWeek"),
    ...liveRecordShape,
    id: focusWeekIdSchema,
    weekStart: z.iso.date(),
    issueIds: z.array(uuidSchema).check(z.maxLength(MAX_FOCUS_ISSUE_COUNT)),
  })
  .check(
    z.refine(({ id, weekStart }) => id === getFocusWeekId(weekStart), {
      path: ["id"],
      error: "Expected focusWeek:<weekStart>",
    }),
  );

export const weeklyReviewSchema = z.object({
  type: z.literal("weeklyReview"),
  ...liveRecordShape,
  weekStart: z.iso.date(),
  completedAt: timestampSchema,
  linkedCount: z.int().check(z.gte(0)),
  droppedCount: z.int().check(z.gte(0)),
});

export const dropLogEntrySchema = z.object({
  type: z.literal("dropLogEntry"),
  ...liveRecordShape,
  entityType: z.enum(["issue", "task"]),
  entityId: uuidSchema,
  titleSnapshot: createTextSchema("title"),
  droppedAt: timestampSchema,
  restoredAt: z.nullable(timestampSchema),
});

export const tombstoneSchema = z
  .object({ type: z.enum(RECORD_TYPES), id: z.string(), ...versionShape, deleted: z.literal(true) })
  .check(
    z.refine(({ type, id }) => (type === "focusWeek" ? focusWeekIdSchema : uuidSchema).safeParse(id).success, {
      path: ["id"],
      error: "Expected a lowercase UUID, or focusWeek:<yyyy-MM-dd> for type focusWeek",
    }),
  );

export const liveRecordSchema = z.discriminatedUnion("type", [
  issueSchema,
  taskSchema,
  focusWeekSchema,
  weeklyReviewSchema,
  dropLogEntrySchema,
]);

export const syncRecordSchema = z.discriminatedUnion("deleted", [liveRecordSchema, tombstoneSchema]);

import type * as z from "zod/mini";

import type {
  dropLogEntrySchema,
  focusWeekSchema,
  issueInputSchema,
  issueSchema,
  taskInputSchema,
  taskSchema,
  tombstoneSchema,
  weeklyReviewSchema,
} from "./recordSchemas";
import type { TextFieldName } from "./text";

export type Issue = z.infer<typeof issueSchema>;
export type Task = z.infer<typeof taskSchema>;
export type FocusWeek = z.infer<typeof focusWeekSchema>;
export type WeeklyReview = z.infer<typeof weeklyReviewSchema>;
export type DropLogEntry = z.infer<typeof dropLogEntrySchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;

export type IssueInput = z.infer<typeof issueInputSchema>;
export type TaskInput = z.infer<typeof taskInputSchema>;

export type LiveRecord = Issue | Task | FocusWeek | WeeklyReview | DropLogEntry;
export type SyncRecord = LiveRecord | Tombstone;
export type RecordType = LiveRecord["type"];
export type RecordReference = Pick<SyncRecord, "type" | "id">;
export type RecordVersion = Pick<SyncRecord, "updatedAt" | "deviceId" | "versionVector">;

/** A record without the fields that are set when a change is committed. */
export type RecordContent<T extends LiveRecord = LiveRecord> = T extends LiveRecord
  ? Omit<T, keyof RecordVersion | "deleted">
  : never;

/** A record with its device-local sync state. */
export interface RecordEntry<T extends LiveRecord = LiveRecord> {
  record: T | Tombstone;
  /** True until the server has acknowledged this version. The sync queue is the set of pending entries. */
  isPending: boolean;
  /** For each text field, the `updatedAt` of this device's last edit of that field. */
  textEditTimes: Partial<Record<TextFieldName, string>>;
}

export type IssuesById = ReadonlyMap<string, Issue>;

/** All live records on the device. */
export interface RecordSet {
  issuesById: IssuesById;
  tasks: readonly Task[];
  tasksById: Pick<ReadonlyMap<string, Task>, "get">;
  focusWeeks: readonly FocusWeek[];
  weeklyReviews: readonly WeeklyReview[];
  dropLogEntries: readonly DropLogEntry[];
}

import * as z from "zod/mini";

import type { LiveRecord } from "./records";
import { liveRecordSchema, timestampSchema } from "./recordSchemas";

const FORMAT_NAME = "toido-backup";
const FORMAT_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 60;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const MAX_SORT_ORDER = 1e15;
const DATE_FIELD_NAME = /At$|^weekStart$/;
const VALIDATION_BATCH_SIZE = 1000;

/** The fields that every format version has. */
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().check(z.gte(1)) });
const bodySchema = z.object({ exportedAt: timestampSchema, records: z.array(z.unknown()) });

export interface Backup {
  exportedAt: string;
  records: readonly LiveRecord[];
}

/** `recordNumber` is the 1-based position in `records`. */
export type BackupError =
  | { kind: "tooLarge" | "notUtf8" | "notJson" | "notBackup" | "newerFormat" }
  | { kind: "invalidField"; fieldName: string }
  | { kind: "invalidRecord"; recordNumber: number; fieldName: string }
  | { kind: "duplicateId"; recordNumber: number };

type ParseResult<Content> = { ok: true; backup: Content } | { ok: false; error: BackupError };
type UnvalidatedBackup = z.infer<typeof bodySchema>;

export function serializeBackup({ exportedAt, records }: Backup): string {
  return JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, exportedAt, records });
}

/** A record that is not an object has no path, and is reported as lacking its `type`. */
function getInvalidFieldName({ issues }: z.core.$ZodError): string {
  return String(issues[0]?.path[0] ?? "type");
}

/**
 * The schema accepts values that have no successor, and only an edited file can hold them. No edit could be newer than
 * the end of the year 9999, and no row could sort after a `sortOrder` too large to increment.
 */
function findOutOfRangeFieldName(record: Readonly<Record<string, unknown>>): string | null {
  for (const fieldName in record) {
    const value = record[fieldName];
    const isOutOfRange =
      typeof value === "string"
        ? value.startsWith("9999") && DATE_FIELD_NAME.test(fieldName)
        : fieldName === "sortOrder" && Math.abs(Number(value)) > MAX_SORT_ORDER;
    if (isOutOfRange) {
      return fieldName;
    }
  }
  return null;
}

/** Validates `values` and adds them to `recordsById`, which holds the records before them. Stops at the first error. */
function addRecords(recordsById: Map<string, LiveRecord>, values: readonly unknown[]): BackupError | null {
  for (const value of values) {
    const recordNumber = recordsById.size + 1;
    const { data: record, error } = liveRecordSchema.safeParse(value);
    if (error) {
      return { kind: "invalidRecord", recordNumber, fieldName: getInvalidFieldName(error) };
    }
    const fieldName = findOutOfRangeFieldName(record);
    if (fieldName) {
      return { kind: "invalidRecord", recordNumber, fieldName };
    }
    if (recordsById.has(record.id)) {
      return { kind: "duplicateId", recordNumber };
    }
    recordsById.set(record.id, record);
  }
  return null;
}

function parseText(text: string): ParseResult<UnvalidatedBackup> {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    return { ok: false, error: { kind: "notJson" } };
  }
  const header = headerSchema.safeParse(value);
  if (!header.success) {
    return { ok: false, error: { kind: "notBackup" } };
  }
  if (header.data.formatVersion > FORMAT_VERSION) {
    return { ok: false, error: { kind: "newerFormat" } };
  }
  const body = bodySchema.safeParse(value);
  return body.success
    ? { ok: true, backup: body.data }
    : { ok: false, error: { kind: "invalidField", fieldName: getInvalidFieldName(body.error) } };
}

function parseBytes(bytes: Uint8Array): ParseResult<UnvalidatedBackup> {
  let text: string;
  try {
    // The decoder removes a byte order mark. Without `fatal`, it would replace text in another encoding with U+FFFD.
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return { ok: false, error: { kind: "notUtf8" } };
  }
  return parseText(text);
}

/** A large file takes seconds, so the event loop runs between batches of records. */
async function validateBackup({ exportedAt, records: values }: UnvalidatedBackup): Promise<ParseResult<Backup>> {
  const recordsById = new Map<string, LiveRecord>();
  for (let startIndex = 0; startIndex < values.length; startIndex += VALIDATION_BATCH_SIZE) {
    if (startIndex > 0) {
      await new Promise<void>((resolve) => setTimeout(resolve));
    }
    const error = addRecords(recordsById, values.slice(startIndex, startIndex + VALIDATION_BATCH_SIZE));
    if (error) {
      return { ok: false, error };
    }
  }
  return { ok: true, backup: { exportedAt, records: [...recordsById.values()] } };
}

/** Validates the whole file. */
export async function parseBackup(bytes: Uint8Array): Promise<ParseResult<Backup>> {
  const parsed = parseBytes(bytes);
  return parsed.ok ? validateBackup(parsed.backup) : parsed;
}

/** Returns the error with which an import would refuse a file that holds `text`, the result of `serializeBackup`. */
export async function findBackupError(text: string): Promise<BackupError | null> {
  if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTE_COUNT) {
    return { kind: "tooLarge" };
  }
  const parsed = parseText(text);
  const result = parsed.ok ? await validateBackup(parsed.backup) : parsed;
  return result.ok ? null : result.error;
}

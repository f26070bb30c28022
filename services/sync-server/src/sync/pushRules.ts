import * as z from "zod/mini";

import type { SyncRecord } from "../../../../src/core/records";
import { syncRecordSchema } from "../../../../src/core/recordSchemas";
import { MAX_LIVE_RECORD_COUNT, type PushResponse, type RejectedRecord } from "../../../../src/core/syncProtocol";
import { compareVersions } from "../../../../src/core/versions";
import { formatValidationError } from "../errorMessage";

/** Bounds the size of a stored record and the time to validate one. A version vector has one entry per device. */
const MAX_COLLECTION_SIZE = 200;
const COLLECTION_FIELD_NAMES = ["versionVector", "issueIds"];

const compiledRecordSchema = z.compile(syncRecordSchema);

export interface ValidatedChanges {
  /** The newest valid version of each id. */
  records: SyncRecord[];
  rejected: RejectedRecord[];
}

export interface PushOutcome extends PushResponse {
  accepted: SyncRecord[];
  /** The account's number of live records after `accepted` is stored. */
  liveRecordCount: number;
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

function isOversizedCollection(value: unknown): boolean {
  return isObject(value) && (Array.isArray(value) ? value : Object.keys(value)).length > MAX_COLLECTION_SIZE;
}

function validateChange(change: unknown, index: number): SyncRecord | RejectedRecord {
  const fields = isObject(change) ? change : {};
  const id = typeof fields.id === "string" ? fields.id : "";
  const oversizedFieldName = COLLECTION_FIELD_NAMES.find((name) => isOversizedCollection(fields[name]));
  if (oversizedFieldName) {
    return { id, message: `${oversizedFieldName}: Has more than ${MAX_COLLECTION_SIZE} entries` };
  }
  const parsed = compiledRecordSchema.safeParse(change);
  return parsed.success ? parsed.data : { id, message: formatValidationError(parsed.error, `changes.${index}`) };
}

export function validateChanges(changes: readonly unknown[]): ValidatedChanges {
  const recordsById = new Map<string, SyncRecord>();
  const rejected: RejectedRecord[] = [];
  for (const result of changes.map(validateChange)) {
    const duplicate = recordsById.get(result.id);
    if ("message" in result) {
      rejected.push(result);
    } else if (!duplicate || compareVersions(result, duplicate) > 0) {
      recordsById.set(result.id, result);
    }
  }
  return { records: [...recordsById.values()], rejected };
}

/** Decides which records to store. A version equal to the stored one is a repeated push and changes nothing. */
export function resolvePush(
  changes: ValidatedChanges,
  findStoredRecord: (id: string) => SyncRecord | undefined,
  liveRecordCount: number,
): PushOutcome {
  const outcome: PushOutcome = { accepted: [], conflicts: [], rejected: [...changes.rejected], liveRecordCount };
  for (const record of changes.records) {
    const stored = findStoredRecord(record.id);
    const versionOrder = stored ? compareVersions(record, stored) : 1;
    const liveCountChange = Number(!record.deleted) - Number(stored?.deleted === false);
    if (versionOrder === 0) {
      continue;
    }
    if (stored && versionOrder < 0) {
      outcome.conflicts.push(stored);
    } else if (liveCountChange > 0 && outcome.liveRecordCount >= MAX_LIVE_RECORD_COUNT) {
      outcome.rejected.push({ id: record.id, message: `The account has ${MAX_LIVE_RECORD_COUNT} records, the limit` });
    } else {
      outcome.accepted.push(record);
      outcome.liveRecordCount += liveCountChange;
    }
  }
  return outcome;
}

import * as z from "zod/mini";

import type { ConflictCopy } from "../core/conflictCopies";
import type { RecordEntry } from "../core/records";
import { RECORD_TYPES } from "../core/recordSchemas";
import { DOCUMENT_NAMES, type Documents, documentsSchema } from "./documents";

const FORMAT_VERSION = 1;

// One key for all records would pass Android's 2 MB row limit at about 3,700 records. One key per record would make iOS
// rewrite a manifest of all keys on each edit.
const BUCKET_COUNT = 64;
const HASH_MODULUS = 65_521;

const BUCKET_KEYS = Array.from({ length: BUCKET_COUNT }, (_, index) => formatBucketKey(index));

export const ALL_STORAGE_KEYS = [...DOCUMENT_NAMES.map(getDocumentKey), ...BUCKET_KEYS];

const storedValueSchema = z.object({ formatVersion: z.int().check(z.gte(1)), data: z.optional(z.unknown()) });

export class NewerFormatError extends Error {}

/** Conflict copies share their record's key, so no write can store the winning version without them. */
export interface StoredEntry extends RecordEntry {
  conflictCopies?: ConflictCopy[];
}

interface ParsedStorage {
  documents: Partial<Documents>;
  entriesByBucketKey: Map<string, StoredEntry[]>;
}

function formatBucketKey(index: number): string {
  return `toido:records:${index}`;
}

export function getDocumentKey(name: keyof Documents): string {
  return `toido:${name}`;
}

/** The hash is part of the stored format: changing it requires a new format version. */
export function getBucketKey(recordId: string): string {
  let hash = 0;
  for (let index = 0; index < recordId.length; index++) {
    hash = (hash * 31 + recordId.charCodeAt(index)) % HASH_MODULUS;
  }
  return formatBucketKey(hash % BUCKET_COUNT);
}

export function serializeValue(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

function parseValue(key: string, value: string): unknown {
  const { formatVersion, data } = storedValueSchema.parse(JSON.parse(value));
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(`Key ${key} has formatVersion ${formatVersion}; expected at most ${FORMAT_VERSION}`);
  }
  return data;
}

/** Checks only the structure. Records are validated where they enter, which costs 20 times as much as parsing them. */
function isRecordEntry(entry: Partial<RecordEntry> | null): entry is RecordEntry {
  return typeof entry?.record?.id === "string" && RECORD_TYPES.includes(entry.record.type) && !!entry.textEditTimes;
}

function parseBucket(key: string, value: string): StoredEntry[] {
  const data = parseValue(key, value);
  if (!Array.isArray(data) || !data.every(isRecordEntry)) {
    throw new Error(`Key ${key} does not hold an array of record entries`);
  }
  return data;
}

/** Throws if any value is damaged, and `NewerFormatError` if one was written by a later version of the app. */
export function parseStorage(valuesByKey: Readonly<Record<string, string>>): ParsedStorage {
  const documents: Record<string, unknown> = {};
  for (const name of DOCUMENT_NAMES) {
    const key = getDocumentKey(name);
    if (valuesByKey[key] !== undefined) {
      documents[name] = parseValue(key, valuesByKey[key]);
    }
  }
  return {
    documents: z.partial(documentsSchema).parse(documents),
    entriesByBucketKey: new Map(
      BUCKET_KEYS.map((key) => [key, valuesByKey[key] === undefined ? [] : parseBucket(key, valuesByKey[key])]),
    ),
  };
}

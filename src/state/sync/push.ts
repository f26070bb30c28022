import type { SyncRecord } from "../../core/records";
import { MAX_PUSH_RECORD_COUNT } from "../../core/syncProtocol";
import { mergeRecords } from "./mergeRecords";
import { selectPushableRecords } from "./queueSelectors";
import { recordsRejected, type Rejection } from "./syncActivitySlice";
import type { SyncRun } from "./syncRun";

/** Far below the server's limit, so that a batch uploads within the request timeout on a slow connection. */
export const MAX_BATCH_BYTE_COUNT = 512 * 1024;

/** Lazy, so that measuring a long queue is spread over the requests. */
function* splitIntoBatches(records: readonly SyncRecord[]): Generator<SyncRecord[]> {
  const encoder = new TextEncoder();
  let batch: SyncRecord[] = [];
  let batchByteCount = 0;
  for (const record of records) {
    const byteCount = encoder.encode(JSON.stringify(record)).length;
    if (batch.length === MAX_PUSH_RECORD_COUNT || batchByteCount + byteCount > MAX_BATCH_BYTE_COUNT) {
      yield batch;
      batch = [];
      batchByteCount = 0;
    }
    batch.push(record);
    batchByteCount += byteCount;
  }
  yield batch;
}

async function pushBatch(run: SyncRun, records: readonly SyncRecord[]): Promise<void> {
  const { conflicts, rejected } = await run.sendRequest((client, token) => client.pushRecords(token, records));
  const conflictsById = new Map(conflicts.map((record) => [record.id, record]));
  const messagesById = new Map(rejected.map(({ id, message }) => [id, message]));
  const serverRecords: SyncRecord[] = [];
  const rejections: Rejection[] = [];
  for (const record of records) {
    const message = messagesById.get(record.id);
    if (message === undefined) {
      serverRecords.push(conflictsById.get(record.id) ?? record);
    } else {
      rejections.push({ id: record.id, updatedAt: record.updatedAt, message });
    }
  }
  run.dispatch(mergeRecords(serverRecords));
  run.dispatch(recordsRejected(rejections));
}

export async function pushPendingRecords(run: SyncRun): Promise<void> {
  const records = selectPushableRecords(run.getState());
  // If the server had a version that a crash then erased here, its text would have no edit time and get no conflict copy.
  await run.saveChanges();
  for (const batch of splitIntoBatches(records)) {
    const { entries } = run.getState();
    const unchangedRecords = batch.filter((record) => entries[record.type].get(record.id)?.record === record);
    if (unchangedRecords.length > 0) {
      await pushBatch(run, unchangedRecords);
    }
  }
}

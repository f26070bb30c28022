import type { SyncRecord } from "../../core/records";
import type { PullResponse } from "../../core/syncProtocol";
import { mergeRecords } from "./mergeRecords";
import type { SyncRun } from "./syncRun";
import { cursorAdvanced } from "./syncSlice";

/**
 * After each merge the selectors traverse every record, so a merge per page would make a long pull quadratic. Received
 * records wait until they are this share of the pull so far.
 */
const MIN_MERGED_SHARE = 0.25;

export interface PullResult extends Pick<PullResponse, "cursor" | "serverTime"> {
  recordIds: ReadonlySet<string>;
}

/** Merges while it pulls, so the interface shows the first pages before the last one arrives. */
export async function pullPages(run: SyncRun, since: string | null): Promise<PullResult> {
  const recordIds = new Set<string>();
  const unmergedRecords: SyncRecord[] = [];
  let cursor = since;
  let page: PullResponse;
  do {
    page = await run.sendRequest((client, token) => client.pullRecords(token, cursor));
    page.records.forEach((record) => recordIds.add(record.id));
    unmergedRecords.push(...page.records);
    if (!page.hasMore || unmergedRecords.length >= recordIds.size * MIN_MERGED_SHARE) {
      run.dispatch(mergeRecords(unmergedRecords.splice(0)));
    }
    cursor = page.cursor;
  } while (page.hasMore);
  return { recordIds, cursor, serverTime: page.serverTime };
}

export async function pullChangedRecords(run: SyncRun): Promise<PullResult> {
  const result = await pullPages(run, run.getState().sync.cursor);
  // A cursor that was durable before its records would skip them after a crash.
  await run.saveChanges();
  run.dispatch(cursorAdvanced(result.cursor));
  return result;
}

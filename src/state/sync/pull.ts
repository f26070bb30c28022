import type { PullResponse } from "../../core/syncProtocol";
import { mergeRecords } from "./mergeRecords";
import type { SyncRun } from "./syncRun";
import { cursorAdvanced } from "./syncSlice";

export interface PullResult extends Pick<PullResponse, "cursor" | "serverTime"> {
  recordIds: ReadonlySet<string>;
}

/** Merges each page as it arrives, so the interface can render between pages. */
export async function pullPages(run: SyncRun, since: string | null): Promise<PullResult> {
  const recordIds = new Set<string>();
  let cursor = since;
  let page: PullResponse;
  do {
    page = await run.sendRequest((client, token) => client.pullRecords(token, cursor));
    run.dispatch(mergeRecords(page.records));
    page.records.forEach((record) => recordIds.add(record.id));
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

import { MAX_PULL_RECORD_COUNT, type PullResponse } from "../../../../src/core/syncProtocol";
import type { ServerContext } from "../context";

/** Returns the JSON of a `PullResponse`. The stored bodies are already JSON, so they are joined without parsing. */
export async function readPullPageJson(
  { pool, getNow }: ServerContext,
  userId: string,
  since: string | undefined,
): Promise<string> {
  const sinceMs = since === undefined ? null : Date.parse(since);
  const { rows } = await pool.query<{ changedAt: string; body: string }>({
    name: "select-pull-page",
    // `changed_at > 0` is the predicate of records_pull_index.
    text: `SELECT changed_at AS "changedAt", body FROM records
           WHERE user_id = $1 AND changed_at > $2 AND changed_at > 0
           ORDER BY changed_at LIMIT ${MAX_PULL_RECORD_COUNT + 1}`,
    values: [userId, sinceMs ?? 0],
  });
  const page = rows.slice(0, MAX_PULL_RECORD_COUNT);
  const cursorMs = page.at(-1)?.changedAt ?? sinceMs;
  const pageFields: Omit<PullResponse, "records"> = {
    cursor: cursorMs === null ? null : new Date(Number(cursorMs)).toISOString(),
    hasMore: rows.length > page.length,
    serverTime: getNow().toISOString(),
  };
  return `{"records":[${page.map((row) => row.body).join(",")}],${JSON.stringify(pageFields).slice(1)}`;
}

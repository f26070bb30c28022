import { MAX_PULL_RECORD_COUNT, type PullResponse } from "../../../../src/core/syncProtocol";
import { WITH_SESSION_SQL } from "../accounts/sessions";
import type { ServerContext } from "../context";
import { createInvalidTokenError } from "../http/apiError";

/**
 * Returns no row for an invalid token, and one row of nulls for an empty page. `changed_at > 0` is the predicate of
 * records_pull_index.
 */
const SELECT_PAGE_SQL = `${WITH_SESSION_SQL}
  SELECT changed_at AS "changedAt", body FROM session LEFT JOIN LATERAL (
    SELECT changed_at, body FROM records
    WHERE user_id = session.user_id AND changed_at > $3 AND changed_at > 0
    ORDER BY changed_at LIMIT ${MAX_PULL_RECORD_COUNT + 1}
  ) AS page ON true
  ORDER BY changed_at`;

/**
 * Authenticates `tokenHash` and returns the JSON of a `PullResponse`, in one round trip. The stored bodies are already
 * JSON, so they are joined without parsing.
 */
export async function readPullPageJson(
  { queryBatcher, getNow }: ServerContext,
  tokenHash: Buffer,
  since: string | undefined,
): Promise<string> {
  const sinceMs = since === undefined ? null : Date.parse(since);
  const { rows } = await queryBatcher.query<{ changedAt: string | null; body: string | null }>({
    name: "select-pull-page",
    text: SELECT_PAGE_SQL,
    values: [tokenHash, getNow(), sinceMs ?? 0],
  });
  if (rows.length === 0) {
    throw createInvalidTokenError();
  }
  const page = rows.slice(0, MAX_PULL_RECORD_COUNT).filter((row) => row.body !== null);
  const cursorMs = page.at(-1)?.changedAt ?? sinceMs;
  const pageFields: Omit<PullResponse, "records"> = {
    cursor: cursorMs === null ? null : new Date(Number(cursorMs)).toISOString(),
    hasMore: rows.length > MAX_PULL_RECORD_COUNT,
    serverTime: getNow().toISOString(),
  };
  return `{"records":[${page.map((row) => row.body).join(",")}],${JSON.stringify(pageFields).slice(1)}`;
}

import { millisecondsInHour } from "date-fns/constants";
import { deleteExpiredPasswordAttempts } from "./accounts/passwordAttempts";
import { deleteExpiredSessions } from "./accounts/sessions";
import type { ServerContext } from "./context";
import { purgeTombstones } from "./sync/purge";

const MAINTENANCE_INTERVAL_MS = millisecondsInHour;

export async function runMaintenance({ pool, getNow }: ServerContext): Promise<void> {
  const now = getNow();
  await purgeTombstones(pool, now);
  await deleteExpiredSessions(pool, now);
  await deleteExpiredPasswordAttempts(pool, now);
}

/** Runs maintenance now and then hourly. The returned function cancels the schedule and awaits the current run. */
export function scheduleMaintenance(context: ServerContext, onError: (error: unknown) => void): () => Promise<void> {
  let currentRun = runMaintenance(context).catch(onError);
  const timer = setInterval(() => {
    currentRun = runMaintenance(context).catch(onError);
  }, MAINTENANCE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return currentRun;
  };
}

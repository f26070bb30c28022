import type { Account } from "../../core/syncState";

export interface Session {
  account: Account;
  token: string;
}

/** The mutable sync values of one store that do not belong in its state. */
export interface SyncRuntime {
  activeRun: { controller: AbortController; completion: Promise<boolean> } | null;
  /** A cache of the token store. If a write to that store fails, the session still lasts until the app closes. */
  session: Session | null;
}

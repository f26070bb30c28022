import { type Account, isSameAccount } from "../../core/syncState";
import type { AppThunk } from "../rootState";
import type { Session } from "./syncRuntime";

/**
 * The token store and the sync state cannot be written atomically. The prefix ensures that after a crash between the
 * two writes no token is used with another account's records or sent to another server.
 */
export function getTokenPrefix({ serverUrl, userId }: Account): string {
  return `${serverUrl} ${userId} `;
}

/** Resolves with null if no token is stored for `account`. Rejects if the token store cannot be read. */
export function readSessionToken(account: Account): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, { syncRuntime, tokenStore }) => {
    if (syncRuntime.session && isSameAccount(syncRuntime.session.account, account)) {
      return syncRuntime.session.token;
    }
    const prefix = getTokenPrefix(account);
    const storedValue = await tokenStore.readToken();
    return storedValue?.startsWith(prefix) ? storedValue.slice(prefix.length) : null;
  };
}

export function writeSessionToken(session: Session): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { syncRuntime, tokenStore }) => {
    syncRuntime.session = session;
    // After a failed write the next launch finds no token and asks the user to sign in again.
    await tokenStore.writeToken(getTokenPrefix(session.account) + session.token).catch(() => undefined);
  };
}

export function eraseSessionToken(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { syncRuntime, tokenStore }) => {
    syncRuntime.session = null;
    // `eraseOrphanedToken` repeats a failed deletion at the next launch.
    await tokenStore.deleteToken().catch(() => undefined);
  };
}

/** The iOS keychain keeps a token when the app is uninstalled, so a new installation can find one. */
export function eraseOrphanedToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { sessionStatus, pendingAccount } = getState().sync;
    if (sessionStatus !== "active" && pendingAccount === null) {
      await dispatch(eraseSessionToken());
    }
  };
}

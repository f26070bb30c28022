import type { ChangePasswordRequest, DeleteAccountRequest } from "../../core/accountProtocol";
import { createSyncClient } from "../../network/syncClient";
import type { AppThunk } from "../rootState";
import { type AccountFailure, createAccountFailure } from "./accountErrors";
import { expireSession } from "./runControl";
import { closeSession } from "./sessionThunks";
import { eraseSessionToken, readSessionToken } from "./sessionToken";
import type { AuthenticatedRequest } from "./syncRun";
import { selectAccount } from "./syncSelectors";

export type AccountResult = { ok: true } | AccountFailure;

const MISSING_TOKEN_RESULT = { ok: false, error: { kind: "unauthorized" } } as const;

function sendAccountRequest(request: AuthenticatedRequest<null>): AppThunk<Promise<AccountResult>> {
  return async (dispatch, getState, { fetch }) => {
    const account = selectAccount(getState());
    if (!account) {
      return { ok: false, error: "sessionExpired" };
    }
    const token = await dispatch(readSessionToken(account)).catch(() => null);
    const result = token ? await request(createSyncClient(fetch, account.serverUrl), token) : MISSING_TOKEN_RESULT;
    if (result.ok) {
      return { ok: true };
    }
    // Each sign-in stores a new account object, so a late 401 does not end a later session.
    if (result.error.kind === "unauthorized" && selectAccount(getState()) === account) {
      await dispatch(expireSession());
    }
    return createAccountFailure(result.error);
  };
}

/** This device stays signed in. The server revokes the tokens of all other devices. */
export function changePassword(request: ChangePasswordRequest): AppThunk<Promise<AccountResult>> {
  return sendAccountRequest((client, token) => client.changePassword(token, request));
}

/** Deletes the account and its records on the server, and signs out. This device keeps its records. */
export function deleteAccount(request: DeleteAccountRequest): AppThunk<Promise<AccountResult>> {
  return async (dispatch, getState) => {
    const { account } = getState().sync;
    const result = await dispatch(sendAccountRequest((client, token) => client.deleteAccount(token, request)));
    if (result.ok && getState().sync.account === account) {
      dispatch(closeSession());
      await dispatch(eraseSessionToken());
    }
    return result;
  };
}

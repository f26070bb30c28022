import {
  type CreateAccountRequest,
  type ResetPasswordRequest,
  type SessionResponse,
  type SignInRequest,
  usernameSchema,
} from "../../core/accountProtocol";
import type { ApiResult } from "../../network/httpRequest";
import { parseServerAddress } from "../../network/serverAddress";
import { createSyncClient, type SyncClient } from "../../network/syncClient";
import type { AppThunk } from "../rootState";
import { type AccountFailure, createAccountFailure } from "./accountErrors";
import { openSession } from "./sessionThunks";

interface AccountInput {
  username: string;
  /** As typed by the user. Defaults to `state.defaultServerUrl`. */
  serverAddress?: string;
}

interface SignInSuccess {
  ok: true;
  /** True if nothing syncs until `confirmAccountSwitch` is dispatched. */
  isAccountSwitchPending: boolean;
}

export type SignInResult = SignInSuccess | AccountFailure;
export type RecoveryCodeResult = (SignInSuccess & { recoveryCode: string }) | AccountFailure;

function requestSession<Response extends SessionResponse>(
  input: AccountInput,
  sendRequest: (client: SyncClient) => Promise<ApiResult<Response>>,
): AppThunk<Promise<(SignInSuccess & Omit<Response, keyof SessionResponse>) | AccountFailure>> {
  return async (dispatch, getState, { fetch }) => {
    const address = parseServerAddress(input.serverAddress ?? getState().defaultServerUrl ?? "");
    if (!address.ok) {
      return address;
    }
    const username = usernameSchema.safeParse(input.username);
    if (!username.success) {
      return { ok: false, error: "invalidInput" };
    }
    const result = await sendRequest(createSyncClient(fetch, address.value));
    if (!result.ok) {
      return createAccountFailure(result.error);
    }
    const { token, userId, ...otherFields } = result.value;
    await dispatch(openSession({ token, account: { serverUrl: address.value, userId, username: username.data } }));
    return { ...otherFields, ok: true, isAccountSwitchPending: getState().sync.pendingAccount !== null };
  };
}

export function createAccount(input: AccountInput & CreateAccountRequest): AppThunk<Promise<RecoveryCodeResult>> {
  const { username, password } = input;
  return requestSession(input, (client) => client.createAccount({ username, password }));
}

export function signIn(input: AccountInput & SignInRequest): AppThunk<Promise<SignInResult>> {
  const { username, password } = input;
  return requestSession(input, (client) => client.signIn({ username, password }));
}

/** Signs in with the new password. The result has a new recovery code, since the server revokes the used one. */
export function resetPassword(input: AccountInput & ResetPasswordRequest): AppThunk<Promise<RecoveryCodeResult>> {
  const { username, recoveryCode, newPassword } = input;
  return requestSession(input, (client) => client.resetPassword({ username, recoveryCode, newPassword }));
}

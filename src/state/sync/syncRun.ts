import type { UnknownAction } from "@reduxjs/toolkit";

import type { Account } from "../../core/syncState";
import type { ApiResult } from "../../network/httpRequest";
import { createSyncClient, type SyncClient } from "../../network/syncClient";
import { saveChanges } from "../persistenceThunks";
import type { AppThunk, RootState } from "../rootState";
import { readSessionToken } from "./sessionToken";
import type { SyncFailure } from "./syncActivitySlice";

export type AuthenticatedRequest<Value> = (client: SyncClient, token: string) => Promise<ApiResult<Value>>;

/**
 * The phases' only access to the store and the server. Once the run is cancelled, every function that has an effect
 * throws, so a late response changes nothing and causes no further request.
 */
export interface SyncRun {
  getState: () => RootState;
  dispatch: (action: UnknownAction | AppThunk) => void;
  /** Throws `SyncRunError` if the request fails. */
  sendRequest: <Value>(request: AuthenticatedRequest<Value>) => Promise<Value>;
  /** Resolves once every earlier change is durable. Throws `SyncRunError` if the write fails. */
  saveChanges: () => Promise<void>;
}

export class SyncRunError extends Error {
  readonly failure: SyncFailure;

  constructor(failure: SyncFailure) {
    super(`The sync run failed with kind=${failure.kind}`);
    this.failure = failure;
  }
}

export function createSyncRun(account: Account, signal: AbortSignal): AppThunk<SyncRun> {
  return (dispatch, getState, { fetch }) => {
    const client = createSyncClient(fetch, account.serverUrl);

    function assertNotCancelled(): void {
      if (signal.aborted) {
        throw new Error("The sync run was cancelled");
      }
    }

    return {
      getState,
      dispatch(action) {
        assertNotCancelled();
        dispatch(action);
      },
      async sendRequest(request) {
        const token = await dispatch(readSessionToken(account)).catch(() => {
          throw new SyncRunError({ kind: "storageError" });
        });
        assertNotCancelled();
        if (token === null) {
          throw new SyncRunError({ kind: "unauthorized" });
        }
        const result = await request(client, token);
        if (!result.ok) {
          throw new SyncRunError(result.error);
        }
        return result.value;
      },
      async saveChanges() {
        assertNotCancelled();
        if (!(await dispatch(saveChanges()))) {
          throw new SyncRunError({ kind: "storageError" });
        }
      },
    };
  };
}

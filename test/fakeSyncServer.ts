import type { CreateAccountRequest, RecoverySessionResponse } from "../src/core/accountProtocol";
import type { SyncRecord } from "../src/core/records";
import type { PushResponse } from "../src/core/syncProtocol";
import { TEST_NOW } from "./builders";
import { createFakeConnection, type FakeConnection } from "./fakeSyncServerConnection";
import { purgeTable, pushToTable } from "./fakeSyncServerRecords";
import { createFakeAccount, type FakeAccount, type FakeServerState, routeFakeRequest } from "./fakeSyncServerRoutes";

/** A base URL for clients of the fake, which answers for any origin and opens no socket. */
export const FAKE_SERVER_URL = "https://sync.toido.test";

type FakeServerSnapshot = readonly FakeAccount[];

/** An in-memory sync server, with the members of its default connection. */
export interface FakeSyncServer extends FakeConnection {
  /** Returns another connection, whose faults and request log are independent. */
  createConnection: () => FakeConnection;
  addAccount: (credentials: CreateAccountRequest) => RecoverySessionResponse;
  /** Stores `records` as if another device had pushed them. */
  addRecords: (username: string, records: readonly SyncRecord[]) => PushResponse;
  /** Returns the records of a full pull. */
  getRecords: (username: string) => SyncRecord[];
  /** Overrides the count that is compared with `MAX_LIVE_RECORD_COUNT`, so that new records can be rejected. */
  setLiveRecordCount: (username: string, liveRecordCount: number) => void;
  revokeTokens: (username: string) => void;
  purgeTombstones: () => void;
  /** Returns a backup of all accounts, tokens and records. */
  createSnapshot: () => FakeServerSnapshot;
  restoreSnapshot: (snapshot: FakeServerSnapshot) => void;
}

function copyAccounts(accounts: readonly FakeAccount[]): FakeAccount[] {
  return accounts.map((account) => ({ ...account, rowsById: new Map(account.rowsById) }));
}

export function createFakeSyncServer({
  getNow = () => TEST_NOW,
  allowSignUp = true,
}: Partial<Omit<FakeServerState, "accounts">> = {}): FakeSyncServer {
  const state: FakeServerState = { accounts: [], allowSignUp, getNow };

  function getAccount(username: string): FakeAccount {
    const account = state.accounts.find((candidate) => candidate.username === username);
    if (!account) {
      throw new Error(`The fake server has no account with username=${username}`);
    }
    return account;
  }

  function createConnection(): FakeConnection {
    return createFakeConnection((request) => routeFakeRequest(state, request));
  }

  return {
    ...createConnection(),
    createConnection,
    addAccount: (credentials) => createFakeAccount(state, credentials),
    addRecords: (username, records) => pushToTable(getAccount(username), records, getNow()),
    getRecords: (username) =>
      [...getAccount(username).rowsById.values()].filter((row) => !row.isPurged).map((row) => row.record),
    setLiveRecordCount: (username, liveRecordCount) => {
      getAccount(username).liveRecordCount = liveRecordCount;
    },
    revokeTokens: (username) => {
      getAccount(username).tokens = [];
    },
    purgeTombstones: () => state.accounts.forEach((account) => purgeTable(account, getNow())),
    createSnapshot: () => copyAccounts(state.accounts),
    restoreSnapshot: (snapshot) => {
      state.accounts = copyAccounts(snapshot);
    },
  };
}

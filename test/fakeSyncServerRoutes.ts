import { ApiError, createInvalidTokenError, parseRequestInput } from "../services/sync-server/src/http/apiError";
import {
  changePasswordRequestSchema,
  createAccountRequestSchema,
  deleteAccountRequestSchema,
  formatRecoveryCode,
  RECOVERY_CODE_LENGTH,
  type RecoverySessionResponse,
  resetPasswordRequestSchema,
  type SessionResponse,
  signInRequestSchema,
} from "../src/core/accountProtocol";
import { pullQuerySchema, pushRequestSchema } from "../src/core/syncProtocol";
import { generateTestId } from "./builders";
import type { FakeReply, FakeRequest } from "./fakeSyncServerConnection";
import { type FakeRecordTable, pullFromTable, pushToTable } from "./fakeSyncServerRecords";

export interface FakeAccount extends FakeRecordTable {
  userId: string;
  username: string;
  password: string;
  recoveryCode: string;
  tokens: readonly string[];
}

export interface FakeServerState {
  accounts: FakeAccount[];
  allowSignUp: boolean;
  getNow: () => string;
}

function issueToken(account: FakeAccount): SessionResponse {
  const token = `token-${generateTestId()}`;
  account.tokens = [...account.tokens, token];
  return { token, userId: account.userId };
}

function issueRecoveryCodeAndToken(account: FakeAccount): RecoverySessionResponse {
  account.recoveryCode = generateTestId().replace(/-/g, "").slice(-RECOVERY_CODE_LENGTH).toUpperCase();
  return { ...issueToken(account), recoveryCode: formatRecoveryCode(account.recoveryCode) };
}

function authenticateRequest({ accounts }: FakeServerState, { token }: FakeRequest): FakeAccount {
  const account = accounts.find(({ tokens }) => token !== null && tokens.includes(token));
  if (!account) {
    throw createInvalidTokenError();
  }
  return account;
}

function assertPassword(account: FakeAccount, password: string): void {
  if (account.password !== password) {
    throw new ApiError("wrongPassword", "The password is wrong");
  }
}

export function createFakeAccount(state: FakeServerState, body: unknown): RecoverySessionResponse {
  const credentials = parseRequestInput(createAccountRequestSchema, body);
  if (state.accounts.some(({ username }) => username === credentials.username)) {
    throw new ApiError("usernameTaken", "username: Already in use");
  }
  const table: FakeRecordTable = { rowsById: new Map(), lastChangedAt: 0, liveRecordCount: 0 };
  const account = { ...table, ...credentials, userId: generateTestId(), recoveryCode: "", tokens: [] };
  state.accounts.push(account);
  return issueRecoveryCodeAndToken(account);
}

const ROUTES: Record<string, (state: FakeServerState, request: FakeRequest) => FakeReply> = {
  "GET /health": () => ({ status: 200, body: { status: "ok" } }),

  "POST /auth/account": (state, request) => {
    if (!state.allowSignUp) {
      throw new ApiError("signUpDisabled", "This server does not accept new accounts");
    }
    return { status: 201, body: createFakeAccount(state, request.body) };
  },

  "POST /auth/session": (state, request) => {
    const { username, password } = parseRequestInput(signInRequestSchema, request.body);
    const account = state.accounts.find((candidate) => candidate.username === username);
    if (account?.password !== password) {
      throw new ApiError("invalidCredentials", "The username or password is wrong");
    }
    return { status: 200, body: issueToken(account) };
  },

  "DELETE /auth/session": (state, request) => {
    const account = authenticateRequest(state, request);
    account.tokens = account.tokens.filter((token) => token !== request.token);
    return { status: 204 };
  },

  "PUT /auth/password": (state, request) => {
    const account = authenticateRequest(state, request);
    const { currentPassword, newPassword } = parseRequestInput(changePasswordRequestSchema, request.body);
    assertPassword(account, currentPassword);
    account.password = newPassword;
    account.tokens = account.tokens.filter((token) => token === request.token);
    return { status: 204 };
  },

  "POST /auth/password-reset": (state, request) => {
    const { username, recoveryCode, newPassword } = parseRequestInput(resetPasswordRequestSchema, request.body);
    const account = state.accounts.find((candidate) => candidate.username === username);
    if (account?.recoveryCode !== recoveryCode) {
      throw new ApiError("invalidCredentials", "The username or recovery code is wrong");
    }
    account.password = newPassword;
    account.tokens = [];
    return { status: 200, body: issueRecoveryCodeAndToken(account) };
  },

  "DELETE /auth/account": (state, request) => {
    const account = authenticateRequest(state, request);
    assertPassword(account, parseRequestInput(deleteAccountRequestSchema, request.body).password);
    state.accounts = state.accounts.filter((candidate) => candidate !== account);
    return { status: 204 };
  },

  "POST /sync/push": (state, request) => {
    const account = authenticateRequest(state, request);
    const { changes } = parseRequestInput(pushRequestSchema, request.body);
    return { status: 200, body: pushToTable(account, changes, state.getNow()) };
  },

  "GET /sync/pull": (state, request) => {
    const account = authenticateRequest(state, request);
    const { since } = parseRequestInput(pullQuerySchema, { since: request.since ?? undefined });
    return { status: 200, body: pullFromTable(account, since, state.getNow()) };
  },
};

export function routeFakeRequest(state: FakeServerState, request: FakeRequest): FakeReply {
  const handleRequest = ROUTES[`${request.method} ${request.path}`];
  try {
    return handleRequest?.(state, request) ?? { status: 404, body: { code: "notFound", message: "No such route" } };
  } catch (error) {
    if (error instanceof ApiError) {
      return { status: error.statusCode, body: { code: error.code, message: error.message } };
    }
    throw error;
  }
}

import type { PoolClient } from "pg";

import {
  type ChangePasswordRequest,
  type CreateAccountRequest,
  formatRecoveryCode,
  type RecoverySessionResponse,
  type ResetPasswordRequest,
  type SessionResponse,
  type SignInRequest,
} from "../../../../src/core/accountProtocol";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/pool";
import { ApiError } from "../http/apiError";
import { clearPasswordAttempts, recordPasswordAttempt } from "./passwordAttempts";
import { computeSha256, generateRecoveryCode, hashPassword, verifyPassword } from "./secrets";
import { type AuthenticatedSession, deleteUserSessions, insertSession } from "./sessions";

interface UserRow {
  id: string;
  username: string;
  passwordHash: string;
}

/**
 * Sign-in finds the user by username, and a signed-in request by id. Attempts are counted per `key`, so another
 * person's failed sign-ins do not block a signed-in user.
 */
interface PasswordCheck {
  column: "username" | "id";
  key: string;
  password: string;
  errorCode: "invalidCredentials" | "wrongPassword";
}

/** Verifies the password, then runs a transaction in which the user's row is locked and still has that password. */
async function runWithVerifiedPassword<Result>(
  { pool, getNow }: ServerContext,
  { column, key, password, errorCode }: PasswordCheck,
  runQueries: (client: PoolClient, user: UserRow) => Promise<Result>,
): Promise<Result> {
  const selectUserSql = `SELECT id, username, password_hash AS "passwordHash" FROM users WHERE ${column} = $1`;
  const mismatchError = new ApiError(errorCode, "The username and password do not match");
  await recordPasswordAttempt(pool, key, getNow());
  const [user] = (await pool.query<UserRow>(selectUserSql, [key])).rows;
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid) {
    throw mismatchError;
  }
  return runTransaction(pool, async (client) => {
    const [lockedUser] = (await client.query<UserRow>(`${selectUserSql} FOR NO KEY UPDATE`, [key])).rows;
    if (lockedUser?.passwordHash !== user.passwordHash) {
      throw mismatchError;
    }
    await clearPasswordAttempts(client, [user.username, user.id]);
    return runQueries(client, user);
  });
}

export async function createAccount(
  { pool, getNow }: ServerContext,
  { username, password }: CreateAccountRequest,
): Promise<RecoverySessionResponse> {
  const passwordHash = await hashPassword(password);
  const recoveryCode = generateRecoveryCode();
  return runTransaction(pool, async (client) => {
    const { rows } = await client.query<{ id: string }>(
      `INSERT INTO users (username, password_hash, recovery_code_hash) VALUES ($1, $2, $3)
       ON CONFLICT (username) DO NOTHING RETURNING id`,
      [username, passwordHash, computeSha256(recoveryCode)],
    );
    const userId = rows[0]?.id;
    if (!userId) {
      throw new ApiError("usernameTaken", "username: Already in use");
    }
    const token = await insertSession(client, userId, getNow());
    return { token, userId, recoveryCode: formatRecoveryCode(recoveryCode) };
  });
}

export function signIn(context: ServerContext, { username, password }: SignInRequest): Promise<SessionResponse> {
  const check: PasswordCheck = { column: "username", key: username, password, errorCode: "invalidCredentials" };
  return runWithVerifiedPassword(context, check, async (client, user) => ({
    token: await insertSession(client, user.id, context.getNow()),
    userId: user.id,
  }));
}

export async function changePassword(
  context: ServerContext,
  { userId, tokenHash }: AuthenticatedSession,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  const passwordHash = await hashPassword(newPassword);
  const check: PasswordCheck = { column: "id", key: userId, password: currentPassword, errorCode: "wrongPassword" };
  await runWithVerifiedPassword(context, check, async (client) => {
    await client.query("UPDATE users SET password_hash = $2 WHERE id = $1", [userId, passwordHash]);
    await deleteUserSessions(client, userId, tokenHash);
  });
}

export async function resetPassword(
  { pool, getNow }: ServerContext,
  { username, recoveryCode, newPassword }: ResetPasswordRequest,
): Promise<RecoverySessionResponse> {
  const passwordHash = await hashPassword(newPassword);
  const newRecoveryCode = generateRecoveryCode();
  return runTransaction(pool, async (client) => {
    const { rows } = await client.query<{ id: string }>(
      `UPDATE users SET password_hash = $3, recovery_code_hash = $4
       WHERE username = $1 AND recovery_code_hash = $2 RETURNING id`,
      [username, computeSha256(recoveryCode), passwordHash, computeSha256(newRecoveryCode)],
    );
    const userId = rows[0]?.id;
    if (!userId) {
      throw new ApiError("invalidCredentials", "The username and recovery code do not match");
    }
    await deleteUserSessions(client, userId);
    await clearPasswordAttempts(client, [username, userId]);
    const token = await insertSession(client, userId, getNow());
    return { token, userId, recoveryCode: formatRecoveryCode(newRecoveryCode) };
  });
}

/** The foreign keys cascade to the user's sessions and records. */
export async function deleteAccount(context: ServerContext, userId: string, password: string): Promise<void> {
  const check: PasswordCheck = { column: "id", key: userId, password, errorCode: "wrongPassword" };
  await runWithVerifiedPassword(context, check, (client) => client.query("DELETE FROM users WHERE id = $1", [userId]));
}

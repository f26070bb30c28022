import { hash as computeDigest, randomBytes, randomInt } from "node:crypto";

import { hash, verify } from "@node-rs/argon2";

import { RECOVERY_CODE_ALPHABET, RECOVERY_CODE_LENGTH } from "../../../../src/core/accountProtocol";

/** The library's default algorithm is Argon2id. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

export function generateRecoveryCode(): string {
  const pickCharacter = (): string => RECOVERY_CODE_ALPHABET.charAt(randomInt(RECOVERY_CODE_ALPHABET.length));
  return Array.from({ length: RECOVERY_CODE_LENGTH }, pickCharacter).join("");
}

/** A fast hash is sufficient for tokens and recovery codes, which have at least 120 random bits. */
export function computeSha256(text: string): Buffer {
  return computeDigest("sha256", text, "buffer");
}

export function hashPassword(password: string): Promise<string> {
  return hash(password, ARGON2_OPTIONS);
}

/** Takes the same time when `passwordHash` is undefined, so timing does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password);
}

import * as z from "zod/mini";

import { uuidSchema } from "./recordSchemas";
import type { TextLimits } from "./text";

export const USERNAME_LIMITS = { minLength: 3, maxLength: 32 } as const satisfies TextLimits;
export const PASSWORD_LIMITS = { minLength: 10, maxLength: 256 } as const satisfies TextLimits;

/** Crockford's Base32, which omits I, L, O and U. */
export const RECOVERY_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const RECOVERY_CODE_LENGTH = 24;

/** Dashes, the minus sign, and U+30FC, which the hyphen key produces in a Japanese input method. */
const HYPHEN_VARIANTS = /[\u2010-\u2015\u2212\u30FC]/g;

function normalizeIdentifier(text: string): string {
  return text.normalize("NFKC").replace(/\s/g, "").replace(HYPHEN_VARIANTS, "-");
}

function normalizeRecoveryCode(text: string): string {
  return normalizeIdentifier(text).toUpperCase().replace(/-/g, "").replace(/O/g, "0").replace(/[IL]/g, "1");
}

/** Separates `code` into groups of four characters. `recoveryCodeSchema` reverses this. */
export function formatRecoveryCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, "$&-");
}

/** Outputs the canonical username: lowercase ASCII without spaces. */
export const usernameSchema = z.string().check(
  z.overwrite((text) => normalizeIdentifier(text).toLowerCase()),
  z.regex(/^[a-z0-9._-]*$/, "Expected only a-z, 0-9, '.', '_' and '-'"),
  z.minLength(USERNAME_LIMITS.minLength, `Expected at least ${USERNAME_LIMITS.minLength} characters`),
  z.maxLength(USERNAME_LIMITS.maxLength, `Expected at most ${USERNAME_LIMITS.maxLength} characters`),
);

/** NFKC gives the same password on every keyboard and input method. Spaces are significant. */
const normalizedPasswordSchema = z
  .string()
  .check(
    z.normalize("NFKC"),
    z.maxLength(PASSWORD_LIMITS.maxLength, `Expected at most ${PASSWORD_LIMITS.maxLength} characters`),
  );

export const currentPasswordSchema = normalizedPasswordSchema.check(z.minLength(1, "Expected a non-empty string"));

export const newPasswordSchema = normalizedPasswordSchema.check(
  z.minLength(PASSWORD_LIMITS.minLength, `Expected at least ${PASSWORD_LIMITS.minLength} characters`),
);

/** Outputs the canonical recovery code: uppercase without separators. */
export const recoveryCodeSchema = z
  .string()
  .check(
    z.overwrite(normalizeRecoveryCode),
    z.regex(new RegExp(`^[0-9A-Z]{${RECOVERY_CODE_LENGTH}}$`), `Expected ${RECOVERY_CODE_LENGTH} letters and digits`),
  );

export const createAccountRequestSchema = z.object({ username: usernameSchema, password: newPasswordSchema });
export const signInRequestSchema = z.object({ username: usernameSchema, password: currentPasswordSchema });
export const deleteAccountRequestSchema = z.object({ password: currentPasswordSchema });

export const changePasswordRequestSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const resetPasswordRequestSchema = z.object({
  username: usernameSchema,
  recoveryCode: recoveryCodeSchema,
  newPassword: newPasswordSchema,
});

export const sessionResponseSchema = z.object({ token: z.string().check(z.minLength(1)), userId: uuidSchema });
export const recoverySessionResponseSchema = z.extend(sessionResponseSchema, { recoveryCode: z.string() });

export type CreateAccountRequest = z.infer<typeof createAccountRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
export type RecoverySessionResponse = z.infer<typeof recoverySessionResponseSchema>;

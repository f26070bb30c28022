import { millisecondsInMinute } from "date-fns/constants";
import type { TFunction } from "i18next";
import { useForm, type UseFormReturn } from "react-hook-form";
import * as z from "zod/mini";

import {
  currentPasswordSchema,
  newPasswordSchema,
  RECOVERY_CODE_LENGTH,
  recoveryCodeSchema,
  usernameSchema,
} from "../../core/accountProtocol";
import type { AccountError, AccountFailure } from "../../state/sync/accountErrors";

const SCHEMAS_BY_FIELD_NAME = {
  // The sign-in thunks parse the address before they send a request.
  serverAddress: z.string(),
  username: usernameSchema,
  password: currentPasswordSchema,
  newPassword: newPasswordSchema,
  recoveryCode: recoveryCodeSchema,
};

export type AccountFieldName = keyof typeof SCHEMAS_BY_FIELD_NAME;
export type AccountFormValues = Record<AccountFieldName, string>;
export type AccountForm = UseFormReturn<AccountFormValues>;

const EMPTY_VALUES: AccountFormValues = {
  serverAddress: "",
  username: "",
  password: "",
  newPassword: "",
  recoveryCode: "",
};

/** The fields that can show each error, in order of preference. */
const FIELD_NAMES_BY_ERROR: Record<AccountError, AccountFieldName[]> = {
  invalidAddress: ["serverAddress"],
  insecureAddress: ["serverAddress"],
  notSyncServer: ["serverAddress"],
  unreachable: ["serverAddress"],
  signUpDisabled: ["serverAddress"],
  usernameTaken: ["username"],
  invalidCredentials: ["password", "recoveryCode"],
  wrongPassword: ["password"],
  rateLimited: ["password", "recoveryCode"],
  invalidInput: [],
  sessionExpired: [],
  serverError: [],
};

/** The state of any account form. Only the fields that are rendered are validated. */
export function useAccountForm(initialValues: Partial<AccountFormValues>): AccountForm {
  return useForm({ defaultValues: { ...EMPTY_VALUES, ...initialValues } });
}

/** Returns the localized message for `text` if the field's schema refuses it. */
export function validateAccountField(t: TFunction, fieldName: AccountFieldName, text: string): string | undefined {
  if (text === "") {
    return t("common.field.required");
  }
  const issue = SCHEMAS_BY_FIELD_NAME[fieldName].safeParse(text).error?.issues[0];
  switch (issue?.code) {
    case undefined:
      return undefined;
    case "too_small":
      return t("common.field.tooShort", { minLength: Number(issue.minimum) });
    case "too_big":
      return t("common.field.tooLong", { maxLength: Number(issue.maximum) });
    default:
      return fieldName === "recoveryCode"
        ? t("account.error.recoveryCodeFormat", { length: RECOVERY_CODE_LENGTH })
        : t("account.error.usernameFormat");
  }
}

/** Returns the message for a failed request, and which of `fieldNames` it belongs to, if any. */
export function describeAccountFailure(
  t: TFunction,
  { error, retryAfterMs = millisecondsInMinute }: AccountFailure,
  fieldNames: readonly AccountFieldName[],
): { fieldName: AccountFieldName | undefined; message: string } {
  const fieldName = FIELD_NAMES_BY_ERROR[error].find((name) => fieldNames.includes(name));
  if (error === "rateLimited") {
    return {
      fieldName,
      message: t("account.error.rateLimited", { count: Math.ceil(retryAfterMs / millisecondsInMinute) }),
    };
  }
  return { fieldName, message: t(`account.error.${fieldName === "recoveryCode" ? "invalidRecoveryCode" : error}`) };
}

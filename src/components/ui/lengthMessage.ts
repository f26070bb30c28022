import type { TFunction } from "i18next";

import { findLengthError, getTextLength, type TextLimits } from "../../core/text";

/** Returns the localized message for `text` outside `limits`, or undefined if it is within them. */
export function getLengthMessage(t: TFunction, text: string, limits: TextLimits): string | undefined {
  switch (findLengthError(text, limits)) {
    case "tooLong":
      return t("common.field.tooLong", { maxLength: limits.maxLength });
    case "tooShort":
      return getTextLength(text) === 0
        ? t("common.field.required")
        : t("common.field.tooShort", { minLength: limits.minLength });
    case null:
      return undefined;
  }
}

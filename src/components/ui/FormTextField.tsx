import type { ReactElement } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";

import { getTextLength, TEXT_LIMITS, type TextLimits } from "../../core/text";
import { useI18n } from "../../hooks/useI18n";
import { getLengthMessage } from "./lengthMessage";
import { TextField, type TextFieldProps } from "./TextField";

const LIMITS_BY_FIELD_NAME: Partial<Record<string, TextLimits>> = TEXT_LIMITS;
const NO_LIMITS: TextLimits = { minLength: 0, maxLength: Infinity };

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "ref" | "limits" | "error"
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to react-hook-form, with the limits of `TEXT_LIMITS[name]`. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useI18n();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { isDirty, isTouched },
    formState: { isSubmitted },
  } = useController({ control, name });
  const limits = LIMITS_BY_FIELD_NAME[name] ?? NO_LIMITS;
  const length = getTextLength(value);
  // Text that is too short is not an error while the user types its first characters.
  const isErrorVisible = isSubmitted || length > limits.maxLength || (isDirty && (isTouched || length === 0));

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      limits={limits}
      error={isErrorVisible ? getLengthMessage(t, value, limits) : undefined}
    />
  );
}

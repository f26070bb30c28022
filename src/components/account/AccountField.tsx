import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { StyleSheet, type TextInputProps } from "react-native";

import { PASSWORD_LIMITS } from "../../core/accountProtocol";
import { useI18n } from "../../hooks/useI18n";
import { SPACING } from "../../theme/metrics";
import { IconButton } from "../ui/IconButton";
import { TextField } from "../ui/TextField";
import { validateAccountField, type AccountFieldName, type AccountFormValues } from "./accountForm";

/** React Native derives iOS's `textContentType` and Android's autofill hint from `autoComplete`. */
const INPUT_PROPS_BY_FIELD_NAME = {
  serverAddress: { inputMode: "url", placeholder: "sync.example.com" },
  username: { autoComplete: "username", keyboardType: "ascii-capable" },
  password: { autoComplete: "current-password" },
  newPassword: {
    autoComplete: "new-password",
    passwordRules: `minlength: ${PASSWORD_LIMITS.minLength}; maxlength: ${PASSWORD_LIMITS.maxLength};`,
  },
  recoveryCode: { autoCapitalize: "characters", keyboardType: "ascii-capable" },
} as const satisfies Record<AccountFieldName, TextInputProps>;

export interface AccountFieldOptions {
  name: AccountFieldName;
  /** Overrides the label that `name` has by default. */
  label?: string;
  hint?: string;
  /** A read-only username tells a password manager which login the form is for. */
  readOnly?: boolean;
}

interface AccountFieldProps extends AccountFieldOptions {
  control: Control<AccountFormValues>;
  autoFocus: boolean;
  enterKeyHint: "next" | "done";
  onSubmit: () => void;
}

export function AccountField({ control, name, label, hint, ...fieldProps }: AccountFieldProps): ReactElement {
  const { t } = useI18n();
  const [isRevealed, setIsRevealed] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: (text) => validateAccountField(t, name, text) } });
  const isPassword = name === "password" || name === "newPassword";

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      {...INPUT_PROPS_BY_FIELD_NAME[name]}
      {...fieldProps}
      ref={ref}
      label={label ?? t(`account.field.${name}`)}
      hint={name === "newPassword" ? t("account.hint.newPassword", PASSWORD_LIMITS) : hint}
      error={error?.message}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      secureTextEntry={isPassword && !isRevealed}
      icon={fieldProps.readOnly ? Lock : undefined}
      trailing={
        isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? "account.field.hidePassword" : "account.field.showPassword")}
            size={20}
            color="mutedText"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ revealButton: { marginRight: SPACING.xs } });

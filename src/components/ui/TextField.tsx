import type { LucideIcon } from "lucide-react-native";
import { useId, useState, type ReactElement, type ReactNode, type Ref } from "react";
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";

import { getTextLength, type TextLimits } from "../../core/text";
import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { RADII, SPACING } from "../../theme/metrics";
import { TEXT_WRAP_STYLES } from "../../theme/textWrap";
import { FieldLabel } from "./FieldLabel";
import { FieldMessages } from "./FieldMessages";
import { Icon } from "./Icon";
import { AUTO_GROW_STYLE, createSubmitProps } from "./inputBehavior";

const INPUT_PADDING = 14;

export interface TextFieldProps extends Omit<TextInputProps, "style" | "maxLength" | "multiline" | "onSubmitEditing"> {
  label: string;
  isLabelHidden?: boolean;
  value: string;
  /** "paragraph" wraps like "multiline", but Enter submits as it does in "singleLine". */
  mode?: "singleLine" | "paragraph" | "multiline";
  minLineCount?: number;
  /** Past this many lines the input scrolls instead of growing. */
  maxLineCount?: number;
  /** Uses larger text, for the main field of a form. */
  isProminent?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hint?: string;
  hintIcon?: LucideIcon;
  error?: string;
  /** Shows a counter near `maxLength`. The text is never truncated, which would break an IME composition. */
  limits?: TextLimits;
  onSubmit?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  mode = "singleLine",
  minLineCount = mode === "multiline" ? 3 : 1,
  maxLineCount,
  isProminent = false,
  icon,
  trailing,
  hint,
  hintIcon,
  error,
  limits,
  onSubmit,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme, getLineHeight } = useTheme();
  const messagesId = useId();
  const [isFocused, setIsFocused] = useState(false);
  // A browser puts the caret of an autofocused field before its text, while phones put it after.
  const [initialSelection] = useState({ start: inputProps.value.length, end: inputProps.value.length });
  const getInputHeight = (lineCount: number): number =>
    lineCount * getLineHeight(isProminent ? "subheading" : "body") + 2 * INPUT_PADDING;

  return (
    <View style={style}>
      {!isLabelHidden && <FieldLabel label={label} />}
      <View style={[styles.box, inputProps.readOnly && styles.readOnlyBox]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} size={20} color="mutedText" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={messagesId}
          accessibilityHint={error ?? hint}
          autoComplete="off"
          multiline={mode !== "singleLine"}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.mutedText}
          // Android paints the selection in exactly this color, while iOS derives a translucent one.
          selectionColor={Platform.OS === "android" ? `${colors.accent}66` : colors.accentText}
          selectionHandleColor={colors.accentText}
          cursorColor={colors.accentText}
          selection={Platform.OS === "web" && inputProps.autoFocus ? initialSelection : undefined}
          {...(mode !== "multiline" && createSubmitProps(onSubmit))}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isProminent && styles.prominentInput,
            icon && styles.inputAfterIcon,
            mode === "singleLine" ? styles.singleLineInput : styles.wrappingInput,
            { minHeight: getInputHeight(minLineCount), maxHeight: maxLineCount && getInputHeight(maxLineCount) },
          ]}
        />
        {trailing}
        <View
          style={[
            styles.border,
            inputProps.readOnly && styles.readOnlyBorder,
            isFocused && styles.focusedBorder,
            !!error && styles.invalidBorder,
          ]}
        />
      </View>
      <FieldMessages
        id={messagesId}
        error={error}
        hint={hint}
        hintIcon={hintIcon}
        length={getTextLength(inputProps.value)}
        maxLength={limits?.maxLength}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, getTextStyle }) => ({
  box: { flexDirection: "row", alignItems: "center", borderRadius: RADII.control, backgroundColor: colors.surface },
  // The border is an overlay, so that its width can change without moving the text.
  border: {
    ...StyleSheet.absoluteFill,
    pointerEvents: "none",
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.controlBorder,
  },
  readOnlyBox: { backgroundColor: colors.navigationBackground },
  readOnlyBorder: { borderColor: colors.separator },
  focusedBorder: { borderWidth: 2, borderColor: colors.accentText },
  invalidBorder: { borderColor: colors.danger },
  icon: { paddingLeft: INPUT_PADDING },
  input: {
    ...getTextStyle("body"),
    flex: 1,
    minWidth: 0,
    paddingVertical: 0,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  prominentInput: getTextStyle("subheading", "medium"),
  inputAfterIcon: { paddingLeft: SPACING.sm },
  // With a line height, iOS draws the text of a single-line input below its center.
  singleLineInput: { lineHeight: undefined },
  wrappingInput: {
    ...AUTO_GROW_STYLE,
    ...TEXT_WRAP_STYLES.filled,
    paddingVertical: INPUT_PADDING,
    textAlignVertical: "top",
  },
}));

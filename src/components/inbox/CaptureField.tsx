import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement, type RefObject } from "react";
import { StyleSheet, type TextInput } from "react-native";

import { findLengthError, TEXT_LIMITS } from "../../core/text";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { useTheme } from "../../hooks/useTheme";
import { useUnloadConfirmation } from "../../hooks/useUnloadConfirmation";
import { playHaptic } from "../../platform/haptics";
import { dismissKeyboard } from "../../platform/softKeyboard";
import { createTask } from "../../state/taskThunks";
import { SPACING } from "../../theme/metrics";
import { useChangeFeedback } from "../changes/useChangeFeedback";
import { IconButton } from "../ui/IconButton";
import { getLengthMessage } from "../ui/lengthMessage";
import { TextField } from "../ui/TextField";
import { PastedListChip } from "./PastedListChip";
import { usePastedText } from "./usePastedText";

interface CaptureFieldProps {
  onCaptured: () => void;
  ref: RefObject<TextInput | null>;
}

/** Saves its text as an unlinked task. It holds the text itself, so typing does not render the list. */
export function CaptureField({ onCaptured, ref }: CaptureFieldProps): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { isLargeText } = useTheme();
  const { showResult } = useChangeFeedback();
  const [title, setTitle] = useState("");
  const pastedText = usePastedText(ref, title);
  const lengthError = findLengthError(title, TEXT_LIMITS.title);
  useUnloadConfirmation(title.trim() !== "");

  function finishCapture(): void {
    setTitle("");
    playHaptic("selection");
    onCaptured();
  }

  function captureTask(): void {
    // The keyboard stays open for the next thought and covers the tab bar, so Enter in an empty field hides it.
    if (lengthError === "tooShort") {
      dismissKeyboard();
    }
    if (lengthError !== null) {
      return;
    }
    const result = dispatch(createTask({ title }));
    showResult(result);
    if (result.ok) {
      finishCapture();
    }
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t("inbox.capture.label")}
        isLabelHidden
        placeholder={t("inbox.capture.placeholder")}
        mode={isLargeText ? "paragraph" : "singleLine"}
        icon={isLargeText ? undefined : Plus}
        value={title}
        onChangeText={setTitle}
        onSubmit={captureTask}
        limits={TEXT_LIMITS.title}
        error={lengthError === "tooLong" ? getLengthMessage(t, title, TEXT_LIMITS.title) : undefined}
        trailing={
          lengthError === null && (
            <IconButton
              icon={CornerDownLeft}
              size={20}
              color="accentText"
              label={t("inbox.capture.submit")}
              onPress={captureTask}
              style={styles.submitButton}
            />
          )
        }
        style={styles.field}
      />
      <PastedListChip text={pastedText} onAdded={finishCapture} />
    </>
  );
}

const styles = StyleSheet.create({ field: { marginBottom: SPACING.sm }, submitButton: { marginRight: SPACING.xs } });

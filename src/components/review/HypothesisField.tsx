import { useRef, useState, type ReactElement } from "react";

import type { Issue } from "../../core/records";
import { TEXT_LIMITS } from "../../core/text";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { editHypothesis } from "../../state/reviewThunks";
import { TextField } from "../ui/TextField";

/** Keeps the field and its error line short enough to fit above the keyboard. */
const MAX_LINE_COUNT = 6;

/** Stores every change at once, so nothing is lost when the field unmounts. Key it by the issue's id. */
export function HypothesisField({ issue }: { issue: Issue }): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const unsavedText = useAppSelector((state) => state.reviewDraft?.unsavedHypotheses[issue.id]);
  // The saved hypothesis is trimmed and a sync can replace it. Until blur, the field shows exactly what was typed.
  const [typedText, setTypedText] = useState<string | null>(null);
  const savedTextRef = useRef<string | null>(null);

  return (
    <TextField
      label={t("common.labeledValue", { label: t("common.fieldName.hypothesis"), value: issue.question })}
      isLabelHidden
      mode="multiline"
      minLineCount={1}
      maxLineCount={MAX_LINE_COUNT}
      placeholder={t("issues.editor.hypothesisPlaceholder")}
      limits={TEXT_LIMITS.hypothesis}
      error={unsavedText && t("review.openIssues.tooLong", { maxLength: TEXT_LIMITS.hypothesis.maxLength })}
      value={typedText ?? unsavedText ?? issue.hypothesis}
      onChangeText={(text) => {
        setTypedText(text);
        if (dispatch(editHypothesis(issue.id, text, savedTextRef.current)).ok) {
          savedTextRef.current = text;
        }
      }}
      onBlur={() => {
        setTypedText(null);
        savedTextRef.current = null;
      }}
    />
  );
}

import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useState, type ReactElement } from "react";
import { Controller, useWatch } from "react-hook-form";

import { endsWithQuestionMark, findLengthError, getTextLength, TEXT_LIMITS } from "../../../core/text";
import type { IssueEditorParams } from "../../../hooks/routeMap";
import { useI18n } from "../../../hooks/useI18n";
import { ModalScreen } from "../../overlay/ModalScreen";
import { Banner } from "../../ui/Banner";
import { FormTextField } from "../../ui/FormTextField";
import { LeverageStepper } from "../../ui/LeverageStepper";
import { IssueNotFound } from "../IssueNotFound";
import { ParentField } from "./ParentField";
import { useIssueForm } from "./useIssueForm";

export function IssueEditor({ field: focusedField, ...params }: IssueEditorParams): ReactElement {
  const { t } = useI18n();
  const { form, isDeleted, saveIssue, closeScreen } = useIssueForm(params);
  const { control, setFocus } = form;
  const [wasMissingAtOpen] = useState(isDeleted);
  const [question, hypothesis] = useWatch({ control, name: ["question", "hypothesis"] });
  const needsQuestionHint = getTextLength(question) > 0 && !endsWithQuestionMark(question);
  // Text that is too short leaves Save enabled: pressing it shows what is missing.
  const isTooLong =
    findLengthError(question, TEXT_LIMITS.question) === "tooLong" ||
    findLengthError(hypothesis, TEXT_LIMITS.hypothesis) === "tooLong";
  const creationTitle = t(params.parentId ? "issues.editor.subIssueTitle" : "issues.newIssue");
  const title = params.id ? t("issues.editor.editTitle") : creationTitle;

  if (wasMissingAtOpen) {
    return (
      <ModalScreen title={title} onCancel={closeScreen}>
        <IssueNotFound onClose={closeScreen} />
      </ModalScreen>
    );
  }

  return (
    <ModalScreen
      title={title}
      onCancel={closeScreen}
      primaryAction={{ label: t("common.save"), disabled: isTooLong, onPress: saveIssue }}
    >
      {isDeleted && (
        <Banner
          tone="warning"
          message={t("issues.editor.deletedElsewhere")}
          action={{ label: t("issues.editor.saveAsNew"), onPress: saveIssue }}
        />
      )}
      <FormTextField
        control={control}
        name="question"
        label={t("common.fieldName.question")}
        placeholder={t("issues.editor.questionPlaceholder")}
        mode="paragraph"
        minLineCount={2}
        isProminent
        autoFocus={focusedField !== "hypothesis"}
        hint={needsQuestionHint ? t("issues.editor.questionHint") : undefined}
        hintIcon={Lightbulb}
        returnKeyType="next"
        onSubmit={() => setFocus("hypothesis")}
      />
      <FormTextField
        control={control}
        name="hypothesis"
        label={t("common.fieldName.hypothesis")}
        placeholder={t("issues.editor.hypothesisPlaceholder")}
        mode="multiline"
        autoFocus={focusedField === "hypothesis"}
      />
      <Controller
        control={control}
        name="leverage"
        render={({ field }) => <LeverageStepper value={field.value} onChange={field.onChange} />}
      />
      <ParentField control={control} issueId={params.id ?? null} />
    </ModalScreen>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { EMPTY_ISSUE_INPUT } from "../../../core/issues";
import type { IssueInput } from "../../../core/records";
import { issueInputSchema } from "../../../core/recordSchemas";
import type { IssueEditorParams } from "../../../hooks/routeMap";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useAppSelector, useAppStore } from "../../../hooks/useAppStore";
import { useI18n } from "../../../hooks/useI18n";
import { saveIssueDraft } from "../../../state/issueDraftThunks";
import { selectParentIssue } from "../../../state/issueSelectors";
import { selectIssue, selectTask } from "../../../state/recordSelectors";
import type { RootState } from "../../../state/rootState";
import { useChangeFeedback } from "../../changes/useChangeFeedback";
import { useModalScreen } from "../../overlay/useModalScreen";

interface IssueForm {
  form: UseFormReturn<IssueInput>;
  /** True if a sync deleted the edited issue. Saving then creates a new one. */
  isDeleted: boolean;
  saveIssue: () => void;
  closeScreen: () => void;
}

function getInitialValues(state: RootState, { id, parentId, fromTaskId }: IssueEditorParams): IssueInput {
  const issue = id && selectIssue(state, id);
  if (issue) {
    const { question, hypothesis, leverage } = issue;
    return { question, hypothesis, leverage, parentId: selectParentIssue(state, issue.id)?.id ?? null };
  }
  const task = fromTaskId ? selectTask(state, fromTaskId) : undefined;
  const parent = parentId ? selectIssue(state, parentId) : undefined;
  return { ...EMPTY_ISSUE_INPUT, question: task?.title ?? "", parentId: parent?.id ?? null };
}

/** The initial values are read once, so a sync never resets the form. */
export function useIssueForm(params: IssueEditorParams): IssueForm {
  const { id: issueId, fromTaskId } = params;
  const { t } = useI18n();
  const store = useAppStore();
  const { showResult } = useChangeFeedback();
  const { openIssue } = useAppNavigation();
  const [initialValues] = useState(() => getInitialValues(store.getState(), params));
  const form = useForm({ defaultValues: initialValues, resolver: zodResolver(issueInputSchema) });
  const { closeScreen } = useModalScreen({ isDirty: form.formState.isDirty });
  const isDeleted = useAppSelector((state) => !!issueId && !selectIssue(state, issueId));
  // Validation is asynchronous, so both taps of a double tap reach `commitValues`.
  const isSavedRef = useRef(false);

  function commitValues(values: IssueInput): void {
    if (isSavedRef.current) {
      return;
    }
    const result = store.dispatch(saveIssueDraft({ issueId, fromTaskId, initialValues, values }));
    if (!result.ok) {
      // The resolver has validated the other fields, so only the parent can be refused.
      form.setError("parentId", { message: t(`common.ruleError.${result.error}`) });
      return;
    }
    isSavedRef.current = true;
    closeScreen();
    const { createdId } = result;
    if (createdId) {
      showResult(result, {
        message: t("issues.toast.created", { question: values.question }),
        actions: [{ label: t("issues.toast.view"), onPress: () => openIssue(createdId), pushesScreen: true }],
      });
    }
  }

  return { form, isDeleted, saveIssue: () => void form.handleSubmit(commitValues)(), closeScreen };
}

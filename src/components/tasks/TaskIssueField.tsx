import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { findLinkedIssue } from "../../core/links";
import type { TaskInput } from "../../core/records";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectIssuesById } from "../../state/recordSelectors";
import { IssuePickerSheet } from "../issues/IssuePickerSheet";
import { useOverlay } from "../overlay/useOverlay";
import { PickerField } from "../ui/PickerField";

export function TaskIssueField({ control }: { control: Control<TaskInput> }): ReactElement {
  const { t } = useI18n();
  const { openOverlay } = useOverlay();
  const { value: issueId, onChange } = useController({ control, name: "issueId" }).field;
  const issue = useAppSelector((state) => findLinkedIssue({ issueId }, selectIssuesById(state)));
  const noIssueLabel = t("tasks.editor.noIssue");
  return (
    <PickerField
      label={t("common.recordType.issue")}
      value={issue?.question ?? null}
      placeholder={noIssueLabel}
      onPress={() =>
        openOverlay(<IssuePickerSheet selectedIssueId={issue?.id} noneLabel={noIssueLabel} onSelect={onChange} />)
      }
    />
  );
}

import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import type { IssueInput } from "../../../core/records";
import { useAppSelector } from "../../../hooks/useAppStore";
import { useI18n } from "../../../hooks/useI18n";
import { selectIssue } from "../../../state/recordSelectors";
import { useOverlay } from "../../overlay/useOverlay";
import { PickerField } from "../../ui/PickerField";
import { IssuePickerSheet } from "../IssuePickerSheet";

interface ParentFieldProps {
  control: Control<IssueInput>;
  /** Null for a new issue. */
  issueId: string | null;
}

export function ParentField({ control, issueId }: ParentFieldProps): ReactElement {
  const { t } = useI18n();
  const { openOverlay } = useOverlay();
  const {
    field: { value: parentId, onChange },
    fieldState: { error },
  } = useController({ control, name: "parentId" });
  const parent = useAppSelector((state) => (parentId === null ? undefined : selectIssue(state, parentId)));
  const noneLabel = t("issues.editor.noParent");

  return (
    <PickerField
      label={t("issues.parent")}
      value={parent?.question ?? null}
      placeholder={noneLabel}
      error={error?.message}
      onPress={() =>
        openOverlay(
          <IssuePickerSheet
            title={t("issues.parent")}
            childIssueId={issueId}
            selectedIssueId={parent?.id}
            noneLabel={noneLabel}
            onSelect={onChange}
          />,
        )
      }
    />
  );
}

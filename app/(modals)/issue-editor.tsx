import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { IssueEditor } from "../../src/components/issues/editor/IssueEditor";
import type { IssueEditorProps } from "../../src/components/issues/editor/useIssueForm";

export default function IssueEditorRoute(): ReactElement {
  const { id, parentId, fromTaskId, field } = useLocalSearchParams<IssueEditorProps>();
  return <IssueEditor key={id} id={id} parentId={parentId} fromTaskId={fromTaskId} field={field} />;
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { IssueEditor } from "../../src/components/issues/editor/IssueEditor";
import type { IssueEditorParams } from "../../src/hooks/routeMap";

export default function IssueEditorRoute(): ReactElement {
  const { id, parentId, fromTaskId, field } = useLocalSearchParams<IssueEditorParams>();
  return <IssueEditor key={id} id={id} parentId={parentId} fromTaskId={fromTaskId} field={field} />;
}

import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { IssuesScreen } from "../../src/components/issues/list/IssuesScreen";

export default function IssuesRoute(): ReactElement {
  const { issue } = useLocalSearchParams<{ issue?: string }>();
  return <IssuesScreen displayedIssueId={issue} />;
}

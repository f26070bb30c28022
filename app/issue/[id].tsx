import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { IssueDetail } from "../../src/components/issues/detail/IssueDetail";

export default function IssueRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <IssueDetail key={id} issueId={id} presentation="screen" />;
}

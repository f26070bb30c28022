import type { ReactElement } from "react";

import { IssueDetail } from "../../src/components/issues/detail/IssueDetail";
import { TabNavigator } from "../../src/components/shell/TabNavigator";

export default function TabsLayout(): ReactElement {
  return (
    <TabNavigator renderIssuePane={(issueId) => <IssueDetail key={issueId} issueId={issueId} presentation="pane" />} />
  );
}

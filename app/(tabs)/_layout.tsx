import type { ReactElement } from "react";

import { DetailPane } from "../../src/components/shell/DetailPane";
import { TabNavigator } from "../../src/components/shell/TabNavigator";

export default function TabsLayout(): ReactElement {
  return <TabNavigator renderIssuePane={(issueId) => <DetailPane key={issueId} />} />;
}

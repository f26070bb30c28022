import { memo, type ReactElement } from "react";

import { IssueRowFrame } from "../list/IssueRowFrame";
import { useIssueRow, type IssueRowProps } from "../list/useIssueRow";

export const SubIssueRow = memo(function SubIssueRow(props: IssueRowProps): ReactElement | null {
  const row = useIssueRow(props);
  return row && <IssueRowFrame row={row} />;
});

import { useEffect, type ReactElement } from "react";

import { useAppSelector } from "../../hooks/useAppStore";
import { selectIssueTaskCount } from "../../state/taskSelectors";
import { ChangePromptSheet } from "../issues/ChangePromptSheet";
import { useCloseOverlay } from "../overlay/useOverlay";

/** Closes the change prompt when the issue has an open task again, as after Undo in the toast that is shown with it. */
export function ChangePromptGate({ issueId }: { issueId: string }): ReactElement {
  const closeOverlay = useCloseOverlay();
  const hasOpenTask = useAppSelector((state) => selectIssueTaskCount(state, issueId, "open") > 0);

  useEffect(() => {
    if (hasOpenTask) {
      closeOverlay();
    }
  }, [hasOpenTask, closeOverlay]);

  return <ChangePromptSheet issueId={issueId} />;
}

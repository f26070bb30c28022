import { useContext, useEffect, type ReactElement } from "react";

import { useAppSelector } from "../../hooks/useAppStore";
import { selectIssueTaskCount } from "../../state/taskSelectors";
import { ChangePromptSheet } from "../issues/ChangePromptSheet";
import { OverlayStateContext, useCurrentOverlay } from "../overlay/overlayContexts";
import { getTopHostId } from "../overlay/overlayState";
import { useCloseOverlay } from "../overlay/useOverlay";

/**
 * Makes the change prompt follow the toast that is shown with it: Undo closes the prompt, and the editor that
 * "Add finding" opens hides the prompt until that editor closes.
 */
export function ChangePromptGate({ issueId }: { issueId: string }): ReactElement | null {
  const closeOverlay = useCloseOverlay();
  const { id: overlayId } = useCurrentOverlay();
  const overlayState = useContext(OverlayStateContext);
  const hasOpenTask = useAppSelector((state) => selectIssueTaskCount(state, issueId, "open") > 0);
  const hostId = overlayState.overlays.find(({ id }) => id === overlayId)?.hostId;

  useEffect(() => {
    if (hasOpenTask) {
      closeOverlay();
    }
  }, [hasOpenTask, closeOverlay]);

  return hostId === getTopHostId(overlayState) ? <ChangePromptSheet issueId={issueId} /> : null;
}

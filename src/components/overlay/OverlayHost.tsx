import { useReducer, type ReactElement, type ReactNode } from "react";

import { OverlayDispatchContext, OverlayStateContext } from "./overlayContexts";
import { OverlayOutlet } from "./OverlayOutlet";
import { INITIAL_OVERLAY_STATE, reduceOverlayState } from "./overlayState";
import { ToastAnnouncer } from "./ToastAnnouncer";

/** Renders `children`, and above them the overlays and toasts that they open. Mount it once, inside every provider. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [state, dispatch] = useReducer(reduceOverlayState, INITIAL_OVERLAY_STATE);
  return (
    <OverlayDispatchContext value={dispatch}>
      <OverlayStateContext value={state}>
        <OverlayOutlet hostId={null}>{children}</OverlayOutlet>
        <ToastAnnouncer toast={state.toast} />
      </OverlayStateContext>
    </OverlayDispatchContext>
  );
}

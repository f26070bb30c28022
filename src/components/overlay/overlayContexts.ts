import { createContext, useContext, type Context, type Dispatch } from "react";

import { INITIAL_OVERLAY_STATE, type OverlayEvent } from "./overlayState";

interface CurrentOverlay {
  id: number;
  isClosing: boolean;
  /** True if no other overlay or modal screen covers this one. */
  isTopmost: boolean;
  /** True while a modal screen is above this overlay's host. */
  isSuspended: boolean;
  /** The height of the host, less that of a toast at its top. */
  availableHeight: number;
}

export const OverlayStateContext = createContext(INITIAL_OVERLAY_STATE);
/** Separate from the state, so that opening an overlay does not render the rows that can open one. */
export const OverlayDispatchContext = createContext<Dispatch<OverlayEvent> | null>(null);
export const CurrentOverlayContext = createContext<CurrentOverlay | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, errorMessage: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(errorMessage);
  }
  return value;
}

export function useOverlayDispatch(): Dispatch<OverlayEvent> {
  return useRequiredContext(OverlayDispatchContext, "Overlay hooks require an OverlayHost ancestor.");
}

export function useCurrentOverlay(): CurrentOverlay {
  return useRequiredContext(
    CurrentOverlayContext,
    "Sheet and useCloseOverlay require an element passed to openOverlay.",
  );
}

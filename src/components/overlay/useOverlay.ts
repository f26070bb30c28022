import { useCallback, useContext, useMemo, type ReactElement } from "react";

import { dismissKeyboard } from "../../platform/softKeyboard";
import { OverlayStateContext, useCurrentOverlay, useOverlayDispatch } from "./overlayContexts";
import { getOpenOverlays } from "./overlayState";

interface OverlayActions {
  /** Renders `element`, a component that returns a `Sheet`, above the current screen. It outlives the caller. */
  openOverlay: (element: ReactElement) => void;
}

export function useOverlay(): OverlayActions {
  const dispatch = useOverlayDispatch();
  return useMemo(
    () => ({
      openOverlay: (element) => {
        dismissKeyboard();
        dispatch({ type: "overlayOpened", element });
      },
    }),
    [dispatch],
  );
}

/** Returns a function that closes the overlay containing the caller, without a discard confirmation. */
export function useCloseOverlay(): () => void {
  const dispatch = useOverlayDispatch();
  const { id } = useCurrentOverlay();
  return useCallback(() => {
    dismissKeyboard();
    dispatch({ type: "overlayChanged", id, changes: { isClosing: true } });
  }, [dispatch, id]);
}

/** True while a sheet, menu, confirmation or modal screen is open. */
export function useIsOverlayOpen(): boolean {
  const state = useContext(OverlayStateContext);
  return state.modalHostIds.length > 0 || getOpenOverlays(state, null).length > 0;
}

import { useContext, useEffect, useState } from "react";

import { OverlayStateContext, useOverlayDispatch } from "./overlayContexts";

/** Removes the toast that is visible when the caller mounts, whose timeout would resize a full-height sheet. */
export function useEarlierToastRemoval(): void {
  const dispatch = useOverlayDispatch();
  const [toastId] = useState(useContext(OverlayStateContext).toast?.id);

  useEffect(() => {
    if (toastId !== undefined) {
      dispatch({ type: "toastRemoved", id: toastId });
    }
  }, [dispatch, toastId]);
}

import { useContext, useDeferredValue, useEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { Dimensions, StyleSheet, View } from "react-native";

import { CurrentOverlayContext, OverlayStateContext, useOverlayDispatch } from "./overlayContexts";
import { getOpenOverlays, getTopHostId, type OverlayEntry } from "./overlayState";
import { ToastViewport } from "./ToastViewport";
import { TRANSITION_DURATION_MS } from "./transition";

interface MountedOverlayProps {
  overlay: OverlayEntry;
  isTopmost: boolean;
  isSuspended: boolean;
  availableHeight: number;
}

function MountedOverlay({ overlay, isTopmost, isSuspended, availableHeight }: MountedOverlayProps): ReactElement {
  const { id, isClosing, element } = overlay;
  const dispatch = useOverlayDispatch();
  const currentOverlay = useMemo(
    () => ({ id, isClosing, isTopmost, isSuspended, availableHeight }),
    [id, isClosing, isTopmost, isSuspended, availableHeight],
  );

  useEffect(() => {
    if (!isClosing) {
      return;
    }
    const timer = setTimeout(() => dispatch({ type: "overlayRemoved", id }), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, id, isClosing]);

  return <CurrentOverlayContext value={currentOverlay}>{element}</CurrentOverlayContext>;
}

/** Renders the overlays of one host. A native modal screen covers the root view, so each has its own outlet. */
export function OverlayOutlet({ hostId, children }: { hostId: string | null; children: ReactNode }): ReactElement {
  const state = useContext(OverlayStateContext);
  const [hostHeight, setHostHeight] = useState(Dimensions.get("window").height);
  const [toastHeight, setToastHeight] = useState(0);
  const isTopHost = getTopHostId(state) === hostId;
  // The change that a toast reports is painted first.
  const deferredToast = useDeferredValue(state.toast);
  const toast = isTopHost ? deferredToast : null;
  // A modal screen is among the root's `children`, so a suspended overlay must not hide them.
  const topOverlay = isTopHost ? getOpenOverlays(state, hostId).at(-1) : undefined;
  const hasOpenOverlay = topOverlay !== undefined;

  return (
    <View style={styles.fill} onLayout={(event) => setHostHeight(event.nativeEvent.layout.height)}>
      <View style={styles.fill} aria-hidden={hasOpenOverlay} collapsable={false}>
        {children}
      </View>
      {state.overlays
        .filter((overlay) => overlay.hostId === hostId)
        .map((overlay) => (
          <MountedOverlay
            key={overlay.id}
            overlay={overlay}
            isTopmost={overlay === topOverlay}
            isSuspended={!isTopHost}
            availableHeight={hostHeight - (toast ? toastHeight : 0)}
          />
        ))}
      {toast && (
        <ToastViewport
          key={toast.id}
          toast={toast}
          clearance={state.toastClearance}
          hasOpenOverlay={hasOpenOverlay}
          isInModalScreen={hostId !== null}
          onHeightChange={setToastHeight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import { useIsFocused, useNavigation } from "expo-router";
import { useContext, useEffect, useId, useLayoutEffect, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { goBack } from "../../hooks/goBack";
import { OverlayStateContext, useOverlayDispatch } from "./overlayContexts";
import { OverlayOutlet } from "./OverlayOutlet";
import { getOpenOverlays } from "./overlayState";
import { useDialogKeys } from "./useDialogKeys";
import { useFocusTrap } from "./useFocusTrap";
import { WINDOW_FILL_STYLE } from "./windowFillStyle";

interface ModalHostProps {
  label: string;
  onSubmit?: () => void;
  children: ReactNode;
}

/** Makes a route a dialog, and the host of overlays and toasts while it is focused. */
export function ModalHost({ label, onSubmit, children }: ModalHostProps): ReactElement {
  const hostId = useId();
  const dispatch = useOverlayDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasOpenOverlay = getOpenOverlays(useContext(OverlayStateContext), hostId).length > 0;
  const isTopmost = isFocused && !hasOpenOverlay;
  const containerRef = useRef<View>(null);

  useLayoutEffect(() => {
    if (!isFocused) {
      return;
    }
    dispatch({ type: "modalHostFocused", hostId });
    return () => dispatch({ type: "modalHostBlurred", hostId });
  }, [dispatch, hostId, isFocused]);

  useLayoutEffect(() => () => dispatch({ type: "modalHostUnmounted", hostId }), [dispatch, hostId]);

  // On iOS, dragging a sheet would also drag the page sheet that contains it.
  useEffect(() => navigation.setOptions({ gestureEnabled: !hasOpenOverlay }), [navigation, hasOpenOverlay]);

  useFocusTrap(containerRef, { isTopmost });
  useDialogKeys({ isEnabled: isTopmost, onDismiss: goBack, onSubmit });

  return (
    <View ref={containerRef} role="dialog" aria-label={label} onAccessibilityEscape={goBack} style={WINDOW_FILL_STYLE}>
      {/* An iOS page sheet starts below the status bar, so its insets differ from the window's. */}
      <SafeAreaProvider>
        <OverlayOutlet hostId={hostId}>{children}</OverlayOutlet>
      </SafeAreaProvider>
    </View>
  );
}

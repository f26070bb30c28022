import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { Backdrop } from "./Backdrop";
import { useCurrentOverlay, useOverlayDispatch } from "./overlayContexts";
import { useFadeStyle } from "./transition";
import { useBrowserBack } from "./useBrowserBack";
import { useDialogKeys } from "./useDialogKeys";
import { useFocusTrap } from "./useFocusTrap";

interface OverlayLayerProps {
  label: string;
  isDimmed: boolean;
  onDismiss: () => void;
  onSubmit?: () => void;
  children: ReactNode;
}

/** What sheets, dialogs and popovers share: the backdrop, the focus trap and every way to dismiss them. */
export function OverlayLayer({ label, isDimmed, onDismiss, onSubmit, children }: OverlayLayerProps): ReactElement {
  const dispatch = useOverlayDispatch();
  const { id, isClosing, isTopmost, isSuspended } = useCurrentOverlay();
  const containerRef = useRef<View>(null);
  const fadeStyle = useFadeStyle();

  useLayoutEffect(() => {
    dispatch({ type: "overlayChanged", id, changes: { isPresented: true } });
    return () => dispatch({ type: "overlayChanged", id, changes: { isPresented: false } });
  }, [dispatch, id]);

  useFocusTrap(containerRef, { isTopmost, isClosing });
  useDialogKeys({ isEnabled: isTopmost, onDismiss, onSubmit });
  useBrowserBack(isTopmost, onDismiss);

  return (
    <View
      ref={containerRef}
      role="dialog"
      aria-label={label}
      aria-hidden={!isTopmost}
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing, isSuspended && styles.suspended]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Backdrop isDimmed={isDimmed} onPress={onDismiss} />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The second tap of a double tap reaches neither the overlay's buttons nor the screen below.
  closing: { pointerEvents: "box-only" },
  // On Android and in a browser, a modal screen is drawn below the root's overlays. These stay mounted for their drafts.
  suspended: { opacity: 0, pointerEvents: "none" },
});

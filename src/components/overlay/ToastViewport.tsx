import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { useKeyboardHeight } from "../../platform/softKeyboard";
import { SCREEN_MARGIN, SPACING } from "../../theme/metrics";
import type { ToastEntry } from "./overlayState";
import { ToastCard } from "./ToastCard";
import { useTransitionDuration } from "./transition";

export const TOAST_VIEWPORT_ID = "toast";

interface ToastViewportProps {
  toast: ToastEntry;
  clearance: number;
  hasOpenOverlay: boolean;
  isInModalScreen: boolean;
  onHeightChange: (toastHeight: number) => void;
}

/** Shows `toast` in the part of the window that no bar, button or keyboard occupies. */
export function ToastViewport({
  toast,
  clearance,
  hasOpenOverlay,
  isInModalScreen,
  onHeightChange,
}: ToastViewportProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const duration = useTransitionDuration();
  const { isWide } = useLayout();
  // A bottom sheet has its buttons where the toast would be.
  const position = hasOpenOverlay && !isWide ? "top" : "bottom";
  // The footer of a modal screen rises with the keyboard, whereas the tab bar stays behind it.
  const occupiedHeight = isInModalScreen ? keyboardHeight + clearance : Math.max(keyboardHeight, clearance);
  const { sidebarWidth } = useTheme();
  // A dialog is centered in the window, and a screen beside the sidebar.
  const isBesideSidebar = isWide && !hasOpenOverlay && !isInModalScreen;
  const bounds = {
    top: insets.top,
    bottom: Math.max(occupiedHeight, insets.bottom),
    left: insets.left + SCREEN_MARGIN + (isBesideSidebar ? sidebarWidth : 0),
    right: insets.right + SCREEN_MARGIN,
  };
  const actions = toast.actions?.filter((action) => !(action.pushesScreen && isInModalScreen));

  useEffect(() => {
    Toast.show({ position, visibilityTime: Math.max(toast.expiresAt - Date.now(), 0) });
  }, [position, toast.expiresAt]);

  return (
    <View id={TOAST_VIEWPORT_ID} style={[StyleSheet.absoluteFill, styles.viewport]}>
      <View style={[styles.bounds, bounds]}>
        <Toast
          type="card"
          config={{
            card: ({ isVisible }) => (
              <ToastCard
                toast={{ ...toast, actions }}
                isVisible={isVisible}
                isAboveSheet={position === "top"}
                onHeightChange={onHeightChange}
              />
            ),
          }}
          animationConfig={{ type: "timing", duration }}
          topOffset={SPACING.sm}
          bottomOffset={SPACING.lg}
          avoidKeyboard={false}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden", pointerEvents: "box-none" },
  bounds: { position: "absolute", pointerEvents: "box-none" },
});

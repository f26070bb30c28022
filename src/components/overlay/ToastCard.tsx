import { useEffect, type ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { RADII, SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { PressableSurface } from "../ui/PressableSurface";
import { useOverlayDispatch } from "./overlayContexts";
import type { ToastAction, ToastEntry } from "./overlayState";
import { TRANSITION_DURATION_MS } from "./transition";

export function ToastCard({ toast, isVisible }: { toast: ToastEntry; isVisible: boolean }): ReactElement {
  const styles = useStyles();
  const dispatch = useOverlayDispatch();

  // The library keeps a hidden toast mounted, where the keyboard and screen readers would still reach its actions.
  useEffect(() => {
    if (isVisible) {
      return;
    }
    const timer = setTimeout(() => dispatch({ type: "toastRemoved", id: toast.id }), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isVisible, toast.id]);

  function runAction(action: ToastAction): void {
    dispatch({ type: "toastRemoved", id: toast.id });
    action.onPress();
  }

  return (
    <View style={styles.card}>
      <AppText variant="subtitle" color="background" numberOfLines={3} style={styles.message}>
        {toast.message}
      </AppText>
      <View style={styles.actions}>
        {toast.actions?.map((action) => (
          <PressableSurface key={action.label} feedback="dim" onPress={() => runAction(action)} style={styles.action}>
            <AppText variant="subtitle" weight="semibold" color="background">
              {action.label}
            </AppText>
          </PressableSurface>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fontScale }) => ({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    width: "100%",
    maxWidth: 480 * fontScale,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  // The actions wrap to a second line when they leave the message less than `flexBasis`.
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160 * fontScale,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 13,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", maxWidth: "100%" },
  action: {
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    outlineColor: colors.background,
    outlineOffset: -SPACING.xs,
  },
}));

import { useEffect, type ReactElement } from "react";
import { View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { RADII, SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { PressableSurface } from "../ui/PressableSurface";
import { useOverlayDispatch } from "./overlayContexts";
import type { ToastAction, ToastEntry } from "./overlayState";
import { TRANSITION_DURATION_MS } from "./transition";

interface ToastCardProps {
  toast: ToastEntry;
  isVisible: boolean;
  isAboveSheet: boolean;
  onHeightChange: (height: number) => void;
}

export function ToastCard({ toast, isVisible, isAboveSheet, onHeightChange }: ToastCardProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const dispatch = useOverlayDispatch();
  // The sheet gets the height that the toast leaves. A message without actions can be an error, so it stays complete.
  const maxLineCount = isAboveSheet && toast.actions?.length ? 1 : 3;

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
    <View
      role="region"
      aria-label={t("overlay.toast")}
      style={styles.card}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <AppText variant="subtitle" color="background" numberOfLines={maxLineCount} style={styles.message}>
        {toast.message}
      </AppText>
      <View style={styles.actions}>
        {toast.actions?.map((action) => (
          <PressableSurface
            key={action.label}
            feedback="dim"
            // The library's swipe responder would take over, and cancel the press, once the finger has moved 3 pt.
            cancelable={false}
            onPress={() => runAction(action)}
            style={styles.action}
          >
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
    // A text selection would cancel the swipe that dismisses the toast.
    userSelect: "none",
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  // The actions wrap to a second line when they leave the message less than `flexBasis`.
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160 * fontScale,
    paddingHorizontal: SPACING.sm,
    // A browser draws the lines past `numberOfLines` into padding.
    marginVertical: 13,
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

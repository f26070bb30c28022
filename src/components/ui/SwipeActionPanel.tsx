import type { LucideIcon } from "lucide-react-native";
import { useImperativeHandle, type ReactElement, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { FullSwipeObserver, isFullSwipeTranslation } from "./FullSwipeObserver";
import { Icon } from "./Icon";
import { PressableSurface } from "./PressableSurface";

const ACTION_WIDTH = 88;

export type SwipeSide = "leading" | "trailing";

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  color: "accent" | "danger";
  onPress: () => void;
}

export interface SwipeActionPanelHandle {
  isFullSwipe: () => boolean;
}

interface SwipeActionPanelProps {
  action: SwipeAction;
  /** False while the row is closed, so that a list does not render two hidden icons for each row. */
  isVisible: boolean;
  translation: SharedValue<number>;
  onFullSwipeChange: (isFullSwipe: boolean) => void;
  ref: Ref<SwipeActionPanelHandle>;
}

function SwipeActionLabel({ action }: { action: SwipeAction }): ReactElement {
  const color = action.color === "accent" ? "onAccent" : "background";
  return (
    <>
      <Icon icon={action.icon} size={20} color={color} />
      <AppText variant="footnote" weight="medium" color={color} align="center">
        {action.label}
      </AppText>
    </>
  );
}

/** The decorative area that a swipe uncovers. */
export function SwipeActionPanel({
  action,
  isVisible,
  translation,
  onFullSwipeChange,
  ref,
}: SwipeActionPanelProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  useImperativeHandle(ref, () => ({ isFullSwipe: () => isFullSwipeTranslation(translation.get()) }));
  return (
    <>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors[action.color] }]} />
      <View aria-hidden style={styles.action}>
        {isVisible && <SwipeActionLabel action={action} />}
      </View>
      {isVisible && <FullSwipeObserver translation={translation} onChange={onFullSwipeChange} />}
    </>
  );
}

/**
 * Covers the panel of an open row. It is outside the swipeable, whose transparent trailing container lies above the
 * leading one and would receive its presses.
 */
export function SwipeActionButton({
  action,
  side,
  onPress,
}: {
  action: SwipeAction;
  side: SwipeSide;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.overlay, styles[side]]}>
      <PressableSurface
        aria-label={action.label}
        feedback="dim"
        onPress={onPress}
        style={[styles.action, { backgroundColor: colors[action.color] }]}
      >
        <SwipeActionLabel action={action} />
      </PressableSurface>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, iconScale }) => ({
  action: {
    width: ACTION_WIDTH * iconScale,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: SPACING.xs,
  },
  overlay: {
    position: "absolute",
    top: 0,
    bottom: 0,
    flexDirection: "row",
    overflow: "hidden",
    backgroundColor: colors.background,
  },
  leading: { left: 0 },
  trailing: { right: 0 },
}));

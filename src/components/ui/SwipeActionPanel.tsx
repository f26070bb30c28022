import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { useTheme } from "../../hooks/useTheme";
import { SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PressableSurface } from "./PressableSurface";
import type { SwipeSide } from "./swipeRelease";

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  color: "accent" | "danger";
  onPress: () => void;
}

interface SwipeActionPanelProps {
  action: SwipeAction;
  side: SwipeSide;
  /** The width of the button. The panel fills the row. */
  width: number;
  rowOffset: SharedValue<number>;
  /** Until the row rests open on this side, the panel is decorative. */
  isOpen: boolean;
  onClose: () => void;
}

/** The area that a swipe uncovers. */
export function SwipeActionPanel({
  action,
  side,
  width,
  rowOffset,
  isOpen,
  onClose,
}: SwipeActionPanelProps): ReactElement {
  const { colors } = useTheme();
  const labelColor = action.color === "accent" ? "onAccent" : "background";
  const direction = side === "leading" ? 1 : -1;
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: Math.sign(rowOffset.get()) === direction ? 1 : 0 }));

  function runAction(): void {
    onClose();
    action.onPress();
  }

  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[
        StyleSheet.absoluteFill,
        styles[side],
        !isOpen && styles.decorative,
        { backgroundColor: colors[action.color] },
        visibilityStyle,
      ]}
    >
      <PressableSurface
        aria-label={action.label}
        feedback="dim"
        {...(!isOpen && { tabIndex: -1 })}
        onPress={runAction}
        style={[styles.button, { width }]}
      >
        <Icon icon={action.icon} size={20} color={labelColor} />
        <AppText variant="footnote" weight="medium" color={labelColor} align="center">
          {action.label}
        </AppText>
      </PressableSurface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: "row" },
  trailing: { flexDirection: "row-reverse" },
  decorative: { pointerEvents: "none" },
  button: { alignItems: "center", justifyContent: "center", gap: 2, paddingHorizontal: SPACING.xs },
});

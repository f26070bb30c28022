import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createStylesHook } from "../../hooks/useStyles";
import { RADII } from "../../theme/metrics";
import { PressableSurface } from "./PressableSurface";
import type { ToggleProps } from "./Toggle";

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** react-native-web's Switch is 20 pt high and has no visible focus ring on a dark background. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <PressableSurface
      role="switch"
      aria-label={label}
      aria-checked={value}
      feedback="dim"
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { justifyContent: "center", borderRadius: RADII.control, outlineOffset: 2 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlBorder,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill, backgroundColor: colors.switchThumb },
}));

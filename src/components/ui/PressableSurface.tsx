import type { ReactElement, Ref } from "react";
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { MIN_TARGET_SIZE } from "../../theme/metrics";
import { SPACE_KEY_PROPS } from "./spaceKeyProps";

export interface PressableSurfaceProps extends Omit<PressableProps, "style"> {
  /** "highlight" tints the background of a transparent control. "dim" lowers the opacity of a filled one. */
  feedback?: "highlight" | "dim";
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

interface InteractionState {
  pressed: boolean;
  /** Provided by react-native-web only. */
  hovered?: boolean;
}

/** The base of every control: minimum target size, and the pressed, hover, focus and disabled states. */
export function PressableSurface({
  feedback = "highlight",
  role = "button",
  style,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      {...(role !== "button" && SPACE_KEY_PROPS)}
      {...pressableProps}
      style={({ pressed, hovered }: InteractionState) => [
        styles.surface,
        pressableProps.disabled && styles.disabled,
        style,
        hovered && styles[`${feedback}Hovered`],
        pressed && styles[`${feedback}Pressed`],
      ]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The outline has no width of its own: it styles the ring that the browser draws for `:focus-visible`.
  surface: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, outlineColor: colors.accentText },
  highlightHovered: { backgroundColor: `${colors.controlBackground}99` },
  highlightPressed: { backgroundColor: colors.controlBackground },
  dimHovered: { opacity: 0.92 },
  dimPressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));

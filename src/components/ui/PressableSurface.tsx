import { useContext, type ReactElement, type Ref } from "react";
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { isFocusVisible } from "../../platform/keyboard";
import { ACTIVATION_TRACKING_PROPS } from "../../platform/screenReaderFocus";
import { MIN_TARGET_SIZE } from "../../theme/metrics";
import { TabStopContext } from "../keyboard/selectionContexts";
import { SPACE_KEY_PROPS } from "./spaceKeyProps";

export interface PressableSurfaceProps extends Omit<PressableProps, "style"> {
  /** "highlight" tints the background of a transparent control. "dim" lowers the opacity of a filled one. */
  feedback?: "highlight" | "dim";
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

interface InteractionState {
  pressed: boolean;
  /** `hovered` and `focused` are provided by react-native-web only. */
  hovered?: boolean;
  focused?: boolean;
}

/** The base of every control: minimum target size, and the pressed, hover, focus and disabled states. */
export function PressableSurface({
  feedback = "highlight",
  role = "button",
  style,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  const styles = useStyles();
  const isTabStop = useContext(TabStopContext);
  return (
    <Pressable
      role={role}
      {...(role !== "button" && SPACE_KEY_PROPS)}
      {...(!isTabStop && { tabIndex: -1 })}
      {...ACTIVATION_TRACKING_PROPS}
      {...pressableProps}
      style={({ pressed, hovered, focused }: InteractionState) => [
        styles.surface,
        focused && isFocusVisible() && styles.focusRing,
        pressableProps.disabled && styles.disabled,
        style,
        hovered && !pressableProps.disabled && styles[`${feedback}Hovered`],
        pressed && styles[`${feedback}Pressed`],
      ]}
    />
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  // `outlineColor` also tints the browser's own ring, which a key press shows on a control that was clicked.
  surface: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, outlineColor: colors.accentText },
  focusRing: { outlineStyle: "solid", outlineWidth: 2 },
  highlightHovered: { backgroundColor: `${colors.controlBackground}99` },
  highlightPressed: { backgroundColor: colors.controlBackground },
  // A lower opacity would take the contrast of a label below 4.5.
  dimHovered: { filter: `brightness(${scheme === "dark" ? 1.12 : 0.97})` },
  dimPressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));

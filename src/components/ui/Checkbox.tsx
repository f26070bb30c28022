import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import BouncyCheckbox from "react-native-bouncy-checkbox";
import { useReducedMotion } from "react-native-reanimated";

import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { ICON_SIZE, ICON_TARGET_INSET, RADII } from "../../theme/metrics";
import { CheckboxSurface } from "./CheckboxSurface";
import { Icon } from "./Icon";
import type { PressableSurfaceProps } from "./PressableSurface";

const PRESSED_SCALE = 0.85;

interface CheckboxProps extends Omit<PressableSurfaceProps, "children" | "onPress" | "onLongPress" | "ref"> {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange, style, ...surfaceProps }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const { iconScale } = useTheme();
  const isMotionReduced = useReducedMotion();
  const pressProps = { onToggle: () => onChange(!isChecked), pressedScale: isMotionReduced ? 1 : PRESSED_SCALE };
  // The library copies `isChecked` to its state a frame late, which would show in a recycled row. The fill and the
  // check mark therefore come from the prop.
  return (
    <BouncyCheckbox
      {...surfaceProps}
      {...pressProps}
      TouchableComponent={CheckboxSurface}
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      isChecked={isChecked}
      useBuiltInState={false}
      onPress={pressProps.onToggle}
      disableText
      size={ICON_SIZE * iconScale}
      bounceEffectIn={pressProps.pressedScale}
      bounceVelocityIn={0}
      bounceVelocityOut={0}
      iconComponent={<View>{isChecked && <Icon icon={Check} size={16} color="onAccent" strokeWidth={3} />}</View>}
      style={[styles.target, style]}
      iconStyle={[styles.fill, isChecked && styles.checkedFill]}
      innerIconStyle={[styles.border, isChecked && styles.checkedBorder]}
    />
  );
}

const useStyles = createStylesHook(({ colors, iconScale }) => ({
  target: { alignSelf: "flex-start", padding: ICON_TARGET_INSET, borderRadius: RADII.control },
  fill: { borderRadius: RADII.checkbox * iconScale, backgroundColor: "transparent" },
  checkedFill: { backgroundColor: colors.accent },
  border: { borderRadius: RADII.checkbox * iconScale, borderWidth: 1.5, borderColor: colors.controlBorder },
  checkedBorder: { borderColor: colors.accent },
}));

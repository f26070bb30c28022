import { useState, type ReactElement } from "react";
import { Animated } from "react-native";

import type { CheckboxSurfaceProps } from "./checkboxSurfaceTypes";
import { PressableSurface } from "./PressableSurface";

const BOUNCINESS = 20;

/** Replaces the checkbox library's press handlers: they always request the native driver, which a browser lacks. */
export function CheckboxSurface({ onToggle, pressedScale, children, ...props }: CheckboxSurfaceProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));

  function animateScale(toValue: number): void {
    Animated.spring(scale, { toValue, bounciness: BOUNCINESS, useNativeDriver: false }).start();
  }

  return (
    <PressableSurface
      {...props}
      onPress={onToggle}
      onPressIn={() => animateScale(pressedScale)}
      onPressOut={() => animateScale(1)}
    >
      <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>
    </PressableSurface>
  );
}

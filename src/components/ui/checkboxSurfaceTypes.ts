import type { ReactNode } from "react";

import type { PressableSurfaceProps } from "./PressableSurface";

export interface CheckboxSurfaceProps extends PressableSurfaceProps {
  /** Changes the value without the checkbox library's animation, which `onPress` also starts. */
  onToggle: () => void;
  pressedScale: number;
  children: ReactNode;
}

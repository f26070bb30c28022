import type { ReactElement } from "react";

import type { CheckboxSurfaceProps } from "./checkboxSurfaceTypes";
import { PressableSurface } from "./PressableSurface";

/** Keeps the checkbox library's press handlers, which animate on the native driver. */
export function CheckboxSurface(props: CheckboxSurfaceProps): ReactElement {
  return <PressableSurface {...props} />;
}

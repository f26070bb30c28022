import type { MouseEvent } from "react";
import type { LayoutRectangle } from "react-native";

/** Returns the bounds of the activated control, or the pointer position of a right click or long press. */
export function getMenuAnchor(event: MouseEvent): LayoutRectangle | null {
  if (event.type !== "click" && !event.type.startsWith("key")) {
    return { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, width: 0, height: 0 };
  }
  const control = event.target instanceof Element ? event.target.closest("button, [tabindex]") : null;
  return control?.getBoundingClientRect() ?? null;
}

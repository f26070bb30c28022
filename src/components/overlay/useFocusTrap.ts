import type { RefObject } from "react";
import type { View } from "react-native";

import type { FocusTrapOptions } from "./dialogTypes";

/** Does nothing: on a phone, `aria-hidden` on the covered content confines the screen reader's focus. */
export function useFocusTrap(_containerRef: RefObject<View | null>, _options: FocusTrapOptions): void {}

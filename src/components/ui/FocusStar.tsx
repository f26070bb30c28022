import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";

import { Icon } from "./Icon";

/** Decorative: the row or control that contains it states the focus in its label. */
export function FocusStar({ isFilled = true, size = 20 }: { isFilled?: boolean; size?: number }): ReactElement {
  return isFilled ? (
    <Icon icon={Star} size={size} color="accentText" fill="accent" />
  ) : (
    <Icon icon={Star} size={size} color="controlBorder" />
  );
}

import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";

import { Icon, type IconProps } from "./Icon";

interface FocusStarProps extends Pick<IconProps, "size" | "alignWith"> {
  isFilled?: boolean;
}

/** Decorative: the row or control that contains it states the focus in its label. */
export function FocusStar({ isFilled = true, size = 20, alignWith }: FocusStarProps): ReactElement {
  return (
    <Icon
      icon={Star}
      size={size}
      alignWith={alignWith}
      color={isFilled ? "accentText" : "controlBorder"}
      fill={isFilled ? "accent" : undefined}
    />
  );
}

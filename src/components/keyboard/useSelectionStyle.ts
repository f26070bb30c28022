import { useContext } from "react";
import type { ViewStyle } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { NO_FOCUS_RING } from "../ui/noFocusRing";
import { RowFocusContext } from "./selectionContexts";

/** Returns the fill of the selected row, with a ring if the keyboard selected it. */
export function useSelectionStyle(): ViewStyle | undefined {
  const styles = useStyles();
  const rowFocus = useContext(RowFocusContext);
  return rowFocus === "none" ? undefined : styles[rowFocus];
}

const useStyles = createStylesHook(({ colors }) => ({
  focusWithin: { ...NO_FOCUS_RING, backgroundColor: colors.surface },
  focusVisible: {
    backgroundColor: colors.surface,
    outlineColor: colors.accentText,
    outlineStyle: "solid",
    outlineWidth: 1,
    outlineOffset: -1,
  },
}));

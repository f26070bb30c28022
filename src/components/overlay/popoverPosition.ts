import type { LayoutRectangle } from "react-native";

import { SPACING } from "../../theme/metrics";

type Size = Pick<LayoutRectangle, "width" | "height">;

export const POPOVER_WINDOW_MARGIN = SPACING.sm;
const ANCHOR_GAP = SPACING.xs;

function chooseOffset(preferredOffset: number, flippedOffset: number, areaStart: number, freeSpace: number): number {
  const maxOffset = areaStart + freeSpace - POPOVER_WINDOW_MARGIN;
  const offset = preferredOffset <= maxOffset ? preferredOffset : Math.min(flippedOffset, maxOffset);
  return Math.max(offset, areaStart + POPOVER_WINDOW_MARGIN);
}

/** Positions a popover below `anchor` from its left edge, flipping on each axis where it would leave `safeArea`. */
export function getPopoverPosition(
  anchor: LayoutRectangle,
  size: Size,
  safeArea: LayoutRectangle,
): { left: number; top: number } {
  const rightAlignedX = anchor.x + anchor.width - size.width;
  return {
    // An anchor that is wider than the popover is a row, which has its value at the right edge.
    left: chooseOffset(Math.max(anchor.x, rightAlignedX), rightAlignedX, safeArea.x, safeArea.width - size.width),
    top: chooseOffset(
      anchor.y + anchor.height + ANCHOR_GAP,
      anchor.y - ANCHOR_GAP - size.height,
      safeArea.y,
      safeArea.height - size.height,
    ),
  };
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADII = { badge: 6, checkbox: 7, card: 12, control: 12, sheet: 22, pill: 999 } as const;

/** Minimum window widths. */
export const BREAKPOINTS = { wide: 900, detailPane: 1200 } as const;

export const SCREEN_MARGIN = SPACING.xl;
export const MAX_CONTENT_WIDTH = 720;
export const MIN_TARGET_SIZE = 44;
export const ICON_SIZE = 22;

/** The space between an icon or checkbox and the edge of its target. A negative margin of this size aligns the icon. */
export const ICON_TARGET_INSET = (MIN_TARGET_SIZE - ICON_SIZE) / 2;

/** The bottom padding that lets the last row of a list scroll above the round "+" button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export const DESKTOP_VIEWPORT = { width: 1280, height: 860 };

/** The smallest supported phone. */
export const NARROW_VIEWPORT = { width: 320, height: 568 };

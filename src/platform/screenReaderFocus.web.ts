// A browser has `document.activeElement`, so no activation is tracked.
export const ACTIVATION_TRACKING_PROPS = {};

export function recordActiveControl(): void {}

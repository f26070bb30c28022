export const WINDOW_FILL_STYLE = { flex: 1 };

/** Also covers the sidebar, which is outside the stack that contains the route. */
export const WINDOW_FILL_STYLE = { position: "fixed", top: 0, right: 0, bottom: 0, left: 0 };

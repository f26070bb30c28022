import { createContext, type RefObject } from "react";

import type { ShortcutActions } from "./shortcuts";

/** "focusVisible": the row's main control has the keyboard's focus. "focusWithin": any other focus in the row. */
export type RowFocus = "none" | "focusWithin" | "focusVisible";

export const RowFocusContext = createContext<RowFocus>("none");

/** False inside every row of a list but one, so that Tab passes a list of any length in a few stops. */
export const TabStopContext = createContext(true);

export const RowActionsContext = createContext<RefObject<ShortcutActions | null> | null>(null);

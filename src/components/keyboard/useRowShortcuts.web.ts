import { useContext, useImperativeHandle } from "react";

import { RowActionsContext } from "./selectionContexts";
import type { ShortcutActions } from "./shortcuts";

const MAIN_CONTROL_PROPS = { dataSet: { mainControl: true } };

/** Binds `actions` while the row is selected. Returns the props of the control that takes the focus and Enter. */
export function useRowShortcuts(actions: ShortcutActions): object {
  useImperativeHandle(useContext(RowActionsContext), () => actions);
  return MAIN_CONTROL_PROPS;
}

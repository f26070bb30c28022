import {
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type FocusEvent,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
} from "react";

import { useAppStore } from "../../hooks/useAppStore";
import { isFocusVisible } from "../../platform/keyboard";
import { findShortcutName } from "./keyEvents.web";
import { enterAdjacentList, MAIN_CONTROL_SELECTOR, scrollToFocusedRow } from "./listFocus.web";
import { ListSelectionContext } from "./ListSelectionProvider.web";
import { RowActionsContext, RowFocusContext, TabStopContext, type RowFocus } from "./selectionContexts";
import type { ShortcutActions, ShortcutName } from "./shortcuts";

/** Holding any other key acts once, so that it cannot drop or complete a run of rows. */
const REPEATABLE_SHORTCUTS = new Set<ShortcutName>(["selectPrevious", "selectNext", "moveUp", "moveDown"]);

/** The scroll margins keep the section heading above a row in view, and a toast from covering the row. */
const ROW_STYLE: CSSProperties = { display: "flex", flexDirection: "column", scrollMargin: "56px 0 88px" };

function isMainControl(target: EventTarget): boolean {
  return target instanceof Element && target.matches(MAIN_CONTROL_SELECTOR);
}

/** Handles the keys pressed inside one row. */
export function SelectableRow({ rowKey, children }: { rowKey: string; children: ReactNode }): ReactElement {
  const store = useAppStore();
  const selection = useContext(ListSelectionContext);
  const rowActionsRef = useRef<ShortcutActions>(null);
  const [rowFocus, setRowFocus] = useState<RowFocus>("none");
  const isSelected = selection?.selectedKey === rowKey;

  const reportMount = useEffectEvent(() => selection?.handlersRef.current?.onRowMount(rowKey));
  useEffect(() => reportMount(), []);

  function findAction(name: ShortcutName): ShortcutActions[ShortcutName] {
    const navigationActions: ShortcutActions = {
      selectPrevious: () => selection?.handlersRef.current?.moveSelection(rowKey, -1),
      selectNext: () => selection?.handlersRef.current?.moveSelection(rowKey, 1),
      collapse: () => enterAdjacentList(-1),
      expand: () => enterAdjacentList(1),
    };
    return rowActionsRef.current?.[name] ?? navigationActions[name];
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const name = findShortcutName(event.nativeEvent, store.getState().settings.singleKeyShortcutsEnabled);
    // On the row's other controls, Space presses that control.
    if (!name || (name === "toggleDone" && !isMainControl(event.target))) {
      return;
    }
    const isIgnoredRepeat = event.repeat && !REPEATABLE_SHORTCUTS.has(name);
    const runAction = isIgnoredRepeat ? null : findAction(name);
    if (isIgnoredRepeat || runAction) {
      event.preventDefault();
      event.stopPropagation();
    }
    if (runAction) {
      runAction();
      // An action that moves the row has rendered by the next frame.
      requestAnimationFrame(scrollToFocusedRow);
    }
  }

  function handleFocus({ target }: FocusEvent): void {
    selection?.handlersRef.current?.onRowFocus(rowKey);
    setRowFocus(isMainControl(target) && isFocusVisible() ? "focusVisible" : "focusWithin");
  }

  return (
    <div
      data-row-key={rowKey}
      data-selected={isSelected}
      onKeyDownCapture={handleKeyDown}
      onFocus={handleFocus}
      onBlur={() => setRowFocus("none")}
      style={ROW_STYLE}
    >
      <RowActionsContext value={rowActionsRef}>
        <RowFocusContext value={isSelected ? rowFocus : "none"}>
          <TabStopContext value={selection?.tabStopKey === rowKey}>{children}</TabStopContext>
        </RowFocusContext>
      </RowActionsContext>
    </div>
  );
}

import { useMemo } from "react";
import type { AccessibilityActionEvent, AccessibilityActionInfo, GestureResponderEvent } from "react-native";

import { recordActiveControl } from "../../platform/screenReaderFocus";
import { Menu } from "./Menu";
import { getMenuAnchor } from "./menuAnchor";
import type { MenuOptions } from "./menuTypes";
import { useOverlay } from "./useOverlay";

interface MenuActions {
  /** `event` is the press that opens the menu. A wide window anchors the popover to it. */
  openMenu: (options: MenuOptions, event?: GestureResponderEvent) => void;
}

interface RowMenuProps {
  onLongPress: (event: GestureResponderEvent) => void;
  /** Called by react-native-web only. */
  onContextMenu: (event: GestureResponderEvent) => void;
  accessibilityActions: AccessibilityActionInfo[];
  onAccessibilityAction: (event: AccessibilityActionEvent) => void;
}

export function useMenu(): MenuActions {
  const { openOverlay } = useOverlay();
  return useMemo(
    () => ({
      openMenu: (options, event) => openOverlay(<Menu {...options} anchor={event ? getMenuAnchor(event) : null} />),
    }),
    [openOverlay],
  );
}

/** Returns props for a row's pressable that offer the items by long press, right click and accessibility action. */
export function useRowMenu(options: MenuOptions): RowMenuProps {
  const { openMenu } = useMenu();
  const enabledItems = options.items.filter((item) => item.disabledReason === undefined);
  return {
    onLongPress: (event) => openMenu(options, event),
    onContextMenu: (event) => {
      event.preventDefault();
      event.stopPropagation();
      openMenu(options, event);
    },
    accessibilityActions: enabledItems.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: (event) => {
      recordActiveControl(event);
      enabledItems.find((item) => item.label === event.nativeEvent.actionName)?.onSelect();
    },
  };
}

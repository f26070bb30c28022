import type { TFunction } from "i18next";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";

import type { ShortcutHints } from "../keyboard/shortcutHints";
import type { MenuItem } from "./menuTypes";

/** An action is null if the list has no manual order, or no row of equal rank in that direction. */
export interface MoveActions {
  moveUp: (() => void) | null;
  moveDown: (() => void) | null;
}

export function createMoveItems(t: TFunction, { moveUp, moveDown }: MoveActions, hints: ShortcutHints): MenuItem[] {
  const items: MenuItem[] = [];
  if (moveUp) {
    items.push({ label: t("common.moveUp"), icon: ArrowUp, shortcutHint: hints.moveUp, onSelect: moveUp });
  }
  if (moveDown) {
    items.push({ label: t("common.moveDown"), icon: ArrowDown, shortcutHint: hints.moveDown, onSelect: moveDown });
  }
  return items;
}

import { createSelector } from "@reduxjs/toolkit";

import { useAppSelector } from "../../hooks/useAppStore";
import { getKeyboardEnvironment } from "../../platform/keyboard";
import type { RootState } from "../../state/rootState";
import { buildShortcutHints, type ShortcutHints } from "./shortcutHints";

const selectShortcutHints = createSelector(
  [(state: RootState) => state.settings.singleKeyShortcutsEnabled],
  (areSingleKeysEnabled) => buildShortcutHints(getKeyboardEnvironment(), areSingleKeysEnabled),
);

/** Empty on a phone. */
export function useShortcutHints(): ShortcutHints {
  return useAppSelector(selectShortcutHints);
}

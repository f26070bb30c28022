import { useNavigationContainerRef } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { getFocusedRoute, ISSUE_ROUTE_NAME, ONBOARDING_ROUTE_NAME, type TabName } from "../../hooks/routeMap";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppStore } from "../../hooks/useAppStore";
import { useIsOverlayOpen, useOverlay } from "../overlay/useOverlay";
import { useQuickAdd } from "../shell/useQuickAdd";
import { findShortcutName } from "./keyEvents.web";
import { createListEntryActions, findNearestList, focusHeaderField, resetTabStartingPoint } from "./listFocus.web";
import { ShortcutListSheet } from "./ShortcutListSheet";
import type { ShortcutActions } from "./shortcuts";
import { useUndoLastChange } from "./useUndoLastChange";

const SEARCH_ROUTE_NAME = "search";

function useGlobalActions(): (routeName: string | undefined) => ShortcutActions {
  const { openTab, openScreen, goBack } = useAppNavigation();
  const { openOverlay } = useOverlay();
  const startQuickAdd = useQuickAdd();
  const undoLastChange = useUndoLastChange();

  function openSection(tabName: TabName): void {
    resetTabStartingPoint();
    openTab(tabName);
  }

  return (routeName) => ({
    go: () => openSection("go"),
    issues: () => openSection("issues"),
    inbox: () => openSection("inbox"),
    review: () => openSection("review"),
    quickAdd: startQuickAdd,
    search: routeName === SEARCH_ROUTE_NAME ? () => focusHeaderField(findNearestList()) : () => openScreen("/search"),
    undo: undoLastChange,
    showShortcuts: () => openOverlay(<ShortcutListSheet />),
    // A key opens these two screens, so a key also closes them.
    dismiss: routeName === ISSUE_ROUTE_NAME || routeName === SEARCH_ROUTE_NAME ? goBack : null,
  });
}

/** Handles the shortcuts that do not belong to a row or a dialog. */
export function GlobalShortcuts(): null {
  const store = useAppStore();
  const navigationRef = useNavigationContainerRef();
  const isOverlayOpen = useIsOverlayOpen();
  const getGlobalActions = useGlobalActions();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const { singleKeyShortcutsEnabled, onboardingDone } = store.getState().settings;
    const name = findShortcutName(event, singleKeyShortcutsEnabled);
    if (!name) {
      return;
    }
    const routeName = getFocusedRoute(navigationRef)?.name;
    if (isOverlayOpen || !onboardingDone || routeName === ONBOARDING_ROUTE_NAME) {
      if (name === "quickAdd") {
        // The browser's default is to open another window.
        event.preventDefault();
      }
      return;
    }
    const runAction = createListEntryActions()[name] ?? getGlobalActions(routeName)[name];
    if (runAction) {
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) {
        runAction();
      }
    }
  });

  useEffect(() => {
    // TextInput stops `keydown` from bubbling. The window receives Escape before the detail pane's listener does.
    window.addEventListener("keydown", handleKeyDown, { capture: true });
    return () => window.removeEventListener("keydown", handleKeyDown, { capture: true });
  }, []);

  return null;
}

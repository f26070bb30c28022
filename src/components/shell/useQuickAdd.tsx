import { useNavigationContainerRef } from "expo-router";
import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from "react";

import { findDisplayedIssueId, findTabName, getFocusedRoute, ONBOARDING_ROUTE_NAME } from "../../hooks/routeMap";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useIsOverlayOpen } from "../overlay/useOverlay";

const CaptureFocusContext = createContext<RefObject<(() => void) | null> | null>(null);

export function QuickAddProvider({ children }: { children: ReactNode }): ReactElement {
  const captureFocusRef = useRef<() => void>(null);
  return <CaptureFocusContext value={captureFocusRef}>{children}</CaptureFocusContext>;
}

/** Registers the function that Quick Add calls on the Inbox tab. */
export function useRegisterCaptureFocus(focusCaptureField: () => void): void {
  useImperativeHandle(useContext(CaptureFocusContext), () => focusCaptureField, [focusCaptureField]);
}

/** Returns a function that starts the new item that fits the focused screen. */
export function useQuickAdd(): () => void {
  const navigationRef = useNavigationContainerRef();
  const captureFocusRef = useContext(CaptureFocusContext);
  const isOverlayOpen = useIsOverlayOpen();
  const { openIssueEditor, openTaskEditor } = useAppNavigation();

  return useCallback(() => {
    const route = getFocusedRoute(navigationRef);
    if (!route || isOverlayOpen || route.name === ONBOARDING_ROUTE_NAME) {
      return;
    }
    const issueId = findDisplayedIssueId(route);
    const tabName = findTabName(route.name);
    if (issueId) {
      openTaskEditor({ issueId });
    } else if (tabName === "go") {
      openTaskEditor({ today: "true" });
    } else if (tabName === "issues") {
      openIssueEditor();
    } else if (tabName === "inbox") {
      captureFocusRef?.current?.();
    } else {
      openTaskEditor();
    }
  }, [navigationRef, isOverlayOpen, captureFocusRef, openIssueEditor, openTaskEditor]);
}

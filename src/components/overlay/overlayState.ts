import type { ReactElement } from "react";

export interface OverlayEntry {
  id: number;
  element: ReactElement;
  /** The modal screen that the overlay is rendered in, or null for the root. */
  hostId: string | null;
  /** False while `element` renders no sheet or menu, so that it blocks nothing. */
  isPresented: boolean;
  isClosing: boolean;
}

export interface ToastAction {
  label: string;
  onPress: () => void;
  /** Omits the action in a modal screen, above which iOS would present the pushed screen with no overlay host. */
  pushesScreen?: boolean;
}

export interface ToastOptions {
  message: string;
  /** At most two fit. */
  actions?: ToastAction[];
}

export interface ToastEntry extends ToastOptions {
  id: number;
  /** In epoch milliseconds, so that moving the toast to another host or position does not restart its timeout. */
  expiresAt: number;
}

interface OverlayState {
  nextId: number;
  /** In stacking order, topmost last. */
  overlays: OverlayEntry[];
  modalHostIds: string[];
  toast: ToastEntry | null;
  /** The total height of the bars and buttons that a toast stays above. */
  toastClearance: number;
}

export type OverlayEvent =
  | { type: "overlayOpened"; element: ReactElement }
  | { type: "overlayChanged"; id: number; changes: Partial<Pick<OverlayEntry, "isPresented" | "isClosing">> }
  | { type: "overlayRemoved"; id: number }
  | { type: "modalHostFocused" | "modalHostBlurred" | "modalHostUnmounted"; hostId: string }
  | { type: "toastShown"; toast: Omit<ToastEntry, "id"> }
  | { type: "toastRemoved"; id: number }
  | { type: "toastClearanceChanged"; delta: number };

export const INITIAL_OVERLAY_STATE: OverlayState = {
  nextId: 0,
  overlays: [],
  modalHostIds: [],
  toast: null,
  toastClearance: 0,
};

export function getTopHostId({ modalHostIds }: OverlayState): string | null {
  return modalHostIds.at(-1) ?? null;
}

export function getOpenOverlays({ overlays }: OverlayState, hostId: string | null): OverlayEntry[] {
  return overlays.filter((overlay) => overlay.hostId === hostId && overlay.isPresented && !overlay.isClosing);
}

/** Moves the host's overlays to the host below, so that a prompt opened by a closing editor is still shown. */
function transferOverlays(state: OverlayState, removedHostId: string): OverlayState {
  const hostId = getTopHostId(state);
  const overlays = state.overlays
    .filter((overlay) => overlay.hostId !== removedHostId || !overlay.isClosing)
    .map((overlay) => (overlay.hostId === removedHostId ? { ...overlay, hostId } : overlay));
  return { ...state, overlays };
}

export function reduceOverlayState(state: OverlayState, event: OverlayEvent): OverlayState {
  const { nextId, overlays } = state;
  switch (event.type) {
    case "overlayOpened": {
      const hostId = getTopHostId(state);
      const overlay = { id: nextId, element: event.element, hostId, isPresented: false, isClosing: false };
      return { ...state, nextId: nextId + 1, overlays: [...overlays, overlay] };
    }
    case "overlayChanged":
      return {
        ...state,
        overlays: overlays.map((overlay) => (overlay.id === event.id ? { ...overlay, ...event.changes } : overlay)),
      };
    case "overlayRemoved":
      return { ...state, overlays: overlays.filter((overlay) => overlay.id !== event.id) };
    case "modalHostFocused":
      return { ...state, modalHostIds: [...state.modalHostIds, event.hostId] };
    case "modalHostBlurred":
      return { ...state, modalHostIds: state.modalHostIds.filter((hostId) => hostId !== event.hostId) };
    case "modalHostUnmounted":
      return transferOverlays(state, event.hostId);
    case "toastShown":
      return { ...state, nextId: nextId + 1, toast: { ...event.toast, id: nextId } };
    case "toastRemoved":
      return state.toast?.id === event.id ? { ...state, toast: null } : state;
    case "toastClearanceChanged":
      return { ...state, toastClearance: state.toastClearance + event.delta };
  }
}

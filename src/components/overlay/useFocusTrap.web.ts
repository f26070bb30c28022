import { useEffect, useLayoutEffect, useState, type RefObject } from "react";

import type { FocusTrapOptions } from "./dialogTypes";
import { TOAST_VIEWPORT_ID } from "./ToastViewport";

const MENU_ITEM_SELECTOR = '[role^="menuitem"]:not([aria-disabled="true"])';
const CONTROL_SELECTOR = ":is(a[href], button, input, textarea, [tabindex]):not(:disabled, [tabindex='-1'])";
const TOAST_SELECTOR = `#${TOAST_VIEWPORT_ID}, [aria-live]`;

/** The elements that had focus when a dialog opened. A dialog opened from a menu returns focus to the menu's opener. */
let openers: HTMLElement[] = [];

function restoreFocus(): void {
  openers = openers.filter((opener) => opener.isConnected);
  const index = openers.findLastIndex((opener) => !opener.closest("[inert]"));
  if (index !== -1) {
    openers.splice(index)[0]?.focus({ preventScroll: true });
  }
}

/** Returns the siblings of `element` and of each of its ancestors. */
function findOutsideElements(element: Element): Element[] {
  const parent = element.parentElement;
  if (element === document.body || parent === null) {
    return [];
  }
  return [...[...parent.children].filter((child) => child !== element), ...findOutsideElements(parent)];
}

function findVisibleElements(container: HTMLElement, selector: string): HTMLElement[] {
  return [...container.querySelectorAll<HTMLElement>(selector)].filter((element) => element.offsetParent !== null);
}

/** Returns the element that the key moves focus to, or undefined if the browser's default applies. */
function findFocusTarget(container: HTMLElement, event: KeyboardEvent): HTMLElement | undefined {
  if (event.key === "Tab") {
    const controls = findVisibleElements(container, CONTROL_SELECTOR);
    if (event.shiftKey) {
      return event.target === controls[0] || event.target === container ? controls.at(-1) : undefined;
    }
    return event.target === controls.at(-1) ? controls[0] : undefined;
  }
  const items = findVisibleElements(container, MENU_ITEM_SELECTOR);
  const index = items.findIndex((item) => item === event.target);
  const itemsByKey: Record<string, HTMLElement | undefined> = {
    ArrowDown: items[index + 1] ?? items[0],
    ArrowUp: items[index - 1] ?? items.at(-1),
    Home: items[0],
    End: items.at(-1),
  };
  return itemsByKey[event.key];
}

/** Confines focus to `container` and returns the function that releases it. */
function trapFocus(container: HTMLElement): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    const target = findFocusTarget(container, event);
    if (target) {
      event.preventDefault();
      target.focus();
    }
  }

  const coveredElements = findOutsideElements(container).filter(
    (element) => !element.matches(`[inert], ${TOAST_SELECTOR}`),
  );
  coveredElements.forEach((element) => element.setAttribute("inert", ""));
  container.addEventListener("keydown", handleKeyDown, { capture: true });
  container.tabIndex = -1;
  container.style.outline = "none";
  if (!container.contains(document.activeElement)) {
    (container.querySelector<HTMLElement>(MENU_ITEM_SELECTOR) ?? container).focus({ preventScroll: true });
  }

  return () => {
    coveredElements.forEach((element) => element.removeAttribute("inert"));
    container.removeEventListener("keydown", handleKeyDown, { capture: true });
  };
}

/** Moves focus into the container, keeps it there while `isTopmost`, and returns it on close. */
export function useFocusTrap(
  containerRef: RefObject<HTMLElement | null>,
  { isTopmost, isClosing }: FocusTrapOptions,
): void {
  // Read during the first render, before a field with `autoFocus` takes the focus.
  const [opener] = useState(() => document.activeElement);

  useLayoutEffect(() => {
    if (isClosing) {
      containerRef.current?.setAttribute("inert", "");
    }
    return isTopmost && containerRef.current ? trapFocus(containerRef.current) : undefined;
  }, [containerRef, isTopmost, isClosing]);

  useEffect(() => {
    if (isClosing) {
      return;
    }
    if (opener instanceof HTMLElement && opener !== document.body) {
      openers.push(opener);
    }
    // Deferred until a dialog that replaces this one has made the openers inert.
    return () => queueMicrotask(restoreFocus);
  }, [opener, isClosing]);
}

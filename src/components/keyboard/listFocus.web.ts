import { isTextField, TEXT_FIELD_SELECTOR } from "./keyEvents.web";
import type { ShortcutActions } from "./shortcuts";

const LIST_SELECTOR = "[data-selectable-list]";
const SELECTED_ROW_SELECTOR = "[data-selected='true']";
export const ROW_SELECTOR = "[data-row-key]";
export const MAIN_CONTROL_SELECTOR = "[data-main-control]";

function isInteractive(element: Element): boolean {
  return element.getClientRects().length > 0 && !element.closest("[inert], [aria-hidden='true']");
}

/** True if the focused element was removed, hidden or covered. */
export function isFocusLost(): boolean {
  const { activeElement } = document;
  return !activeElement || activeElement === document.body || !isInteractive(activeElement);
}

/** Makes the next Tab go to the screen's first control instead of passing the sidebar. */
export function resetTabStartingPoint(): void {
  const content = document.querySelector("main");
  if (content) {
    // A container that stayed focusable would take the focus on a click, and Page Down would not scroll its list.
    content.tabIndex = -1;
    content.focus();
    content.blur();
    content.removeAttribute("tabindex");
  }
}

/** Screens that are not displayed stay mounted, so their lists are excluded. */
function findLists(): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(LIST_SELECTOR)].filter(isInteractive);
}

/** Returns the detail pane's list while the focus is in the pane, and otherwise the screen's list. */
export function findNearestList(): HTMLElement | undefined {
  const lists = findLists();
  const pane = document.activeElement?.closest("[role='region']");
  return lists.find((list) => pane?.contains(list)) ?? lists[0];
}

export function findRow(list: HTMLElement | null, rowKey: string): HTMLElement | undefined {
  return list?.querySelector<HTMLElement>(`[data-row-key="${CSS.escape(rowKey)}"]`) ?? undefined;
}

export function findSelectedRow(list: HTMLElement | undefined): HTMLElement | undefined {
  return list?.querySelector<HTMLElement>(SELECTED_ROW_SELECTOR) ?? undefined;
}

export function focusRow(row: HTMLElement | undefined): void {
  row?.querySelector<HTMLElement>(MAIN_CONTROL_SELECTOR)?.focus({ preventScroll: true });
}

export function scrollToFocusedRow(): void {
  document.activeElement?.closest(ROW_SELECTOR)?.scrollIntoView({ block: "nearest" });
}

export function focusHeaderField(list: HTMLElement | null | undefined): void {
  list?.querySelector<HTMLElement>(TEXT_FIELD_SELECTOR)?.focus();
}

/** Focuses `preferredRow` if it is in the viewport, and otherwise the first row that is. */
function enterList(list: HTMLElement, preferredRow?: HTMLElement): void {
  const viewport = list.getBoundingClientRect();
  const getTop = (row: HTMLElement): number => row.getBoundingClientRect().top;
  if (preferredRow && getTop(preferredRow) >= viewport.top && getTop(preferredRow) < viewport.bottom) {
    focusRow(preferredRow);
  } else {
    focusRow([...list.querySelectorAll<HTMLElement>(ROW_SELECTOR)].find((row) => getTop(row) >= viewport.top));
  }
  scrollToFocusedRow();
}

/** Moves the focus from the screen's list to the detail pane's (1), or back (-1). */
export function enterAdjacentList(step: 1 | -1): void {
  const lists = findLists();
  const adjacentList = lists[lists.findIndex((list) => list.contains(document.activeElement)) + step];
  if (adjacentList) {
    enterList(adjacentList, findSelectedRow(adjacentList));
  }
}

/** Returns the actions that lead into the nearest list or out of its text field. Empty while a row has the focus. */
export function createListEntryActions(): ShortcutActions {
  const { activeElement } = document;
  const list = activeElement?.closest(ROW_SELECTOR) ? undefined : findNearestList();
  if (!list) {
    return {};
  }
  if (isTextField(activeElement)) {
    const isSingleLine = activeElement instanceof HTMLInputElement;
    return { dismiss: () => activeElement.blur(), selectNext: isSingleLine ? () => enterList(list) : null };
  }
  const resumeSelection = (): void => enterList(list, findSelectedRow(list));
  return { selectNext: resumeSelection, selectPrevious: resumeSelection };
}

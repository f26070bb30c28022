/** Moves the keyboard focus to `text`, without making it a Tab stop. */
export function focusText(text: HTMLElement): void {
  text.tabIndex = -1;
  text.style.outline = "none";
  text.focus({ preventScroll: true });
}

import type { Page } from "@playwright/test";

/** Returns the text that extends past the window's sides or its own box, unless an ellipsis truncates it. */
export function findOverflowingText(page: Page): Promise<string[]> {
  return page.locator("[dir=auto]:not(input, [aria-hidden=true] *, [inert] *, [aria-live] *)").evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isClipped = element.scrollWidth > element.clientWidth + 1;
        return (
          left < -1 || right > innerWidth + 1 || (isClipped && getComputedStyle(element).textOverflow !== "ellipsis")
        );
      })
      .map((element) => element.textContent.slice(0, 40)),
  );
}

/** Returns the text of each container that scrolls horizontally. A pager, which snaps to its pages, is exempt. */
export function findHorizontalScrollers(page: Page): Promise<string[]> {
  return page.locator("*").evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { overflowX, scrollSnapType } = getComputedStyle(element);
        const canScroll = element === document.scrollingElement || overflowX === "auto" || overflowX === "scroll";
        return canScroll && scrollSnapType === "none" && element.scrollWidth > element.clientWidth + 1;
      })
      .map((element) => element.textContent.slice(0, 40)),
  );
}

/** Returns the names of the enabled controls that a pointer cannot hit after scrolling vertically to them. */
export function findUnreachableControls(page: Page): Promise<string[]> {
  const controls = page
    .locator(":is(button, input, textarea, [tabindex='0'][role]):not([aria-hidden=true] *, [inert] *)")
    .and(page.locator(":not([aria-disabled=true], [aria-hidden=true], [tabindex='-1'])"))
    .filter({ visible: true });
  return controls.evaluateAll((elements) =>
    elements
      .filter((element) => {
        let scroller = element.parentElement;
        while (scroller && !["auto", "scroll"].includes(getComputedStyle(scroller).overflowY)) {
          scroller = scroller.parentElement;
        }
        const initialOffset = scroller?.scrollTop ?? 0;
        const initialBox = element.getBoundingClientRect();
        if (scroller) {
          const scrollerBox = scroller.getBoundingClientRect();
          scroller.scrollTop += initialBox.y + initialBox.height / 2 - (scrollerBox.y + scrollerBox.height / 2);
        }
        const { x, y, width, height } = element.getBoundingClientRect();
        // A toast covers a control only until its timeout.
        const topElement = document
          .elementsFromPoint(x + width / 2, y + height / 2)
          .find((candidate) => element.contains(candidate) || !candidate.closest("#toast"));
        if (scroller) {
          scroller.scrollTop = initialOffset;
        }
        return !topElement || !element.contains(topElement);
      })
      .map((element) => (element.ariaLabel ?? element.textContent).slice(0, 40)),
  );
}

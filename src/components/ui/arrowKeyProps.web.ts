import type { KeyboardEvent } from "react";

const STEP_BY_KEY: Partial<Record<string, 1 | -1>> = { ArrowUp: 1, ArrowRight: 1, ArrowDown: -1, ArrowLeft: -1 };

/** Returns the props that make a view focusable and adjustable with the arrow keys. */
export function createArrowKeyProps(onStep: (step: 1 | -1) => void): object {
  return {
    tabIndex: 0,
    onKeyDown: (event: KeyboardEvent) => {
      const step = STEP_BY_KEY[event.key];
      if (step) {
        event.preventDefault();
        onStep(step);
      }
    },
  };
}

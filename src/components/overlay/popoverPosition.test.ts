import { expect, it } from "vitest";

import { getPopoverPosition } from "./popoverPosition";

const WINDOW_SIZE = { width: 1000, height: 800 };
const BUTTON_SIZE = { width: 40, height: 40 };

it("opens below the anchor, from its left edge", () => {
  const position = getPopoverPosition({ x: 100, y: 100, ...BUTTON_SIZE }, { width: 200, height: 300 }, WINDOW_SIZE);

  expect(position).toEqual({ left: 100, top: 144 });
});

it("flips on both axes in the bottom right corner", () => {
  const position = getPopoverPosition({ x: 940, y: 740, ...BUTTON_SIZE }, { width: 200, height: 300 }, WINDOW_SIZE);

  expect(position).toEqual({ left: 780, top: 436 });
});

it("stays inside the window when it fits neither below nor above", () => {
  const position = getPopoverPosition({ x: 100, y: 400, ...BUTTON_SIZE }, { width: 200, height: 700 }, WINDOW_SIZE);

  expect(position.top).toBe(8);
});

import { expect, it } from "vitest";

import { getPopoverPosition } from "./popoverPosition";

const SAFE_AREA = { x: 0, y: 0, width: 1000, height: 800 };
const BUTTON_SIZE = { width: 40, height: 40 };

it("opens below the anchor, from its left edge", () => {
  const position = getPopoverPosition({ x: 100, y: 100, ...BUTTON_SIZE }, { width: 200, height: 300 }, SAFE_AREA);

  expect(position).toEqual({ left: 100, top: 144 });
});

it("flips on both axes in the bottom right corner", () => {
  const position = getPopoverPosition({ x: 940, y: 740, ...BUTTON_SIZE }, { width: 200, height: 300 }, SAFE_AREA);

  expect(position).toEqual({ left: 780, top: 436 });
});

it("stays inside the window when it fits neither below nor above", () => {
  const position = getPopoverPosition({ x: 100, y: 400, ...BUTTON_SIZE }, { width: 200, height: 700 }, SAFE_AREA);

  expect(position.top).toBe(8);
});

it("stays below the status bar", () => {
  const safeArea = { ...SAFE_AREA, y: 24, height: 776 };

  const position = getPopoverPosition({ x: 100, y: 400, ...BUTTON_SIZE }, { width: 200, height: 700 }, safeArea);

  expect(position.top).toBe(32);
});

it("aligns with the right edge of an anchor that is wider than the popover", () => {
  const position = getPopoverPosition(
    { x: 100, y: 100, width: 700, height: 40 },
    { width: 200, height: 300 },
    SAFE_AREA,
  );

  expect(position.left).toBe(600);
});

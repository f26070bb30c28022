import { describe, expect, it } from "vitest";

import { COLORS_BY_SCHEME } from "./colors";

const BACKGROUND_NAMES = ["background", "navigationBackground", "surface", "controlBackground", "accentBackground"];
const TEXT_NAMES = ["text", "secondaryText", "mutedText", "accentText", "hypothesis", "success", "danger", "info"];

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS_BY_SCHEME))("%s colors", (_scheme, colors) => {
  it.each(TEXT_NAMES)("%s has a contrast of at least 4.8 on every background", (textName) => {
    const ratios = BACKGROUND_NAMES.map((name) => getContrastRatio(colors[textName], colors[name]));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.8);
  });

  it.each([
    ["onAccent", "accent"],
    ["background", "danger"],
    ["background", "info"],
    ["background", "success"],
  ])("%s has a contrast of at least 4.5 on the fill %s", (textName, fillName) => {
    expect(getContrastRatio(colors[textName], colors[fillName])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(["background", "surface"])("controlBorder has a contrast of at least 3 on %s", (backgroundName) => {
    expect(getContrastRatio(colors.controlBorder, colors[backgroundName])).toBeGreaterThanOrEqual(3);
  });
});

import { createStylesHook } from "../../hooks/useStyles";
import { TEXT_VARIANTS, TEXT_WEIGHTS, type TextVariant, type TextWeight } from "../../theme/typography";

export function getFontStyleName(variant: TextVariant, weight?: TextWeight): string {
  return weight ? `${variant}-${weight}` : variant;
}

/** One style for each variant and weight. In a browser they are CSS classes, which cost less than inline styles. */
export const useFontStyles = createStylesHook(({ getTextStyle }) =>
  Object.fromEntries(
    TEXT_VARIANTS.flatMap((variant) =>
      [undefined, ...TEXT_WEIGHTS].map((weight) => [getFontStyleName(variant, weight), getTextStyle(variant, weight)]),
    ),
  ),
);

export const useColorStyles = createStylesHook(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([colorName, color]) => [colorName, { color }])),
);

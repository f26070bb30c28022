import type { ComponentProps, ReactElement } from "react";

import type { TextSegment } from "../../core/textHighlights";
import { createStylesHook } from "../../hooks/useStyles";
import { AppText } from "../ui/AppText";

interface HighlightedTextProps extends Pick<ComponentProps<typeof AppText>, "variant" | "weight" | "color"> {
  segments: readonly TextSegment[];
}

/** Inline spans, to be rendered inside an AppText. */
export function HighlightedText({ segments, ...textProps }: HighlightedTextProps): ReactElement[] {
  const styles = useStyles();
  const matchProps = { weight: "semibold", color: "accentText", style: styles.match } as const;
  return segments.map(({ text, isMatch }, index) => (
    <AppText key={index} {...textProps} {...(isMatch && matchProps)}>
      {text}
    </AppText>
  ));
}

const useStyles = createStylesHook(({ colors }) => ({ match: { backgroundColor: colors.accentBackground } }));

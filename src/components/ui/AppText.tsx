import type { ReactElement, ReactNode, Ref } from "react";
import { Platform, StyleSheet, Text, type TextProps } from "react-native";

import type { ColorName } from "../../theme/colors";
import { TEXT_WRAP_STYLES } from "../../theme/textWrap";
import type { TextVariant, TextWeight } from "../../theme/typography";
import { getFontStyleName, useColorStyles, useFontStyles } from "./textStyles";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: TextWeight;
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Gives the text the heading role. */
  headingLevel?: 1 | 2 | 3;
  ref?: Ref<Text>;
}

/** On iOS, headings follow the system's title sizes, which grow more slowly than body text. */
const DYNAMIC_TYPE_RAMPS: Partial<Record<TextVariant, TextProps["dynamicTypeRamp"]>> = {
  title: "title1",
  heading: "title2",
};

/** Captures a run of CJK punctuation, kana, kanji and full-width forms. */
const JAPANESE_RUN = /([\u3000-\u30FF\u3400-\u9FFF\uFF00-\uFFEF]+)/;

/** iOS falls back to a Chinese font for kanji unless Japanese is one of the device's languages. */
function applyJapaneseFont(child: ReactNode): ReactNode {
  if (typeof child !== "string" || !JAPANESE_RUN.test(child)) {
    return child;
  }
  // `split` returns the captured runs at the odd indexes.
  return child.split(JAPANESE_RUN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} style={styles.japanese}>
        {run}
      </Text>
    ),
  );
}

export function AppText({
  variant = "body",
  weight,
  color = "text",
  align,
  headingLevel,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const fontStyles = useFontStyles();
  const colorStyles = useColorStyles();
  return (
    <Text
      {...(headingLevel && { role: "heading", "aria-level": headingLevel })}
      dynamicTypeRamp={DYNAMIC_TYPE_RAMPS[variant]}
      {...textProps}
      style={[fontStyles[getFontStyleName(variant, weight)], colorStyles[color], align && styles[align], style]}
    >
      {Platform.OS === "ios" ? applyJapaneseFont(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  left: { textAlign: "left" },
  center: { textAlign: "center", ...TEXT_WRAP_STYLES.balanced },
  right: { textAlign: "right" },
  japanese: { fontFamily: "Hiragino Sans" },
});

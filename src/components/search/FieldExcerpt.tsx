import type { ReactElement } from "react";

import { createExcerpt } from "../../core/textHighlights";
import { useI18n } from "../../hooks/useI18n";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../ui/AppText";
import { HighlightedText } from "./HighlightedText";

const FIELD_COLORS = { hypothesis: "hypothesis", conclusion: "success", note: "info" } as const;

interface FieldExcerptProps {
  fieldName: keyof typeof FIELD_COLORS;
  text: string;
  terms: readonly string[];
}

/** Names a field and quotes its text around the match. It renders nothing if the field does not match. */
export function FieldExcerpt({ fieldName, text, terms }: FieldExcerptProps): ReactElement | null {
  const { t } = useI18n();
  const { isLargeText } = useTheme();
  const segments = createExcerpt(text, terms);
  if (!segments) {
    return null;
  }
  return (
    <AppText variant="caption" color="secondaryText" numberOfLines={isLargeText ? undefined : 2}>
      <AppText variant="label" color={FIELD_COLORS[fieldName]}>{`${t(`common.fieldName.${fieldName}`)} `}</AppText>
      <HighlightedText segments={segments} variant="caption" color="secondaryText" />
    </AppText>
  );
}

import type { ComponentProps, ReactElement } from "react";

import { useI18n } from "../../hooks/useI18n";
import { Chip } from "./Chip";

/** A chip whose accessible name ends with `rowTitle`, to tell the chips of a list apart. */
export function RowChip({ rowTitle, ...chipProps }: ComponentProps<typeof Chip> & { rowTitle: string }): ReactElement {
  const { t } = useI18n();
  return <Chip aria-label={t("common.labeledValue", { label: chipProps.label, value: rowTitle })} {...chipProps} />;
}

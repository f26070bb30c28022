import type { ReactElement } from "react";

import { useUnloadConfirmation } from "../../hooks/useUnloadConfirmation";
import { SheetLayout, type SheetLayoutProps } from "./SheetLayout";
import { useDiscardConfirmation } from "./useConfirmation";

interface SheetProps extends Omit<SheetLayoutProps, "confirmDismissal"> {
  /** Makes a swipe, the backdrop, Back and Escape ask before they close the sheet. */
  isDirty?: boolean;
}

/** A bottom sheet, or a centered dialog in a wide window. Render it from an element passed to `openOverlay`. */
export function Sheet({ isDirty = false, ...layoutProps }: SheetProps): ReactElement {
  const confirmDiscard = useDiscardConfirmation();
  useUnloadConfirmation(isDirty);
  return <SheetLayout {...layoutProps} confirmDismissal={isDirty ? confirmDiscard : undefined} />;
}

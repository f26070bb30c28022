import type { ReactElement, ReactNode } from "react";

import { goBack } from "../../hooks/goBack";
import { DocumentTitle } from "../ui/DocumentTitle";
import type { DialogAction } from "./dialogTypes";
import { ModalFrame, type ModalFrameProps } from "./ModalFrame";
import { ModalHeader } from "./ModalHeader";
import { ModalHost } from "./ModalHost";

interface ModalScreenProps extends Omit<ModalFrameProps, "header"> {
  title: string;
  /** A form passes `closeScreen` of `useModalScreen`, so that Cancel discards without asking. */
  onCancel?: () => void;
  primaryAction?: DialogAction;
  /** Replaces the row of Cancel, title and primary action. */
  header?: ReactNode;
}

/** The frame of a route that has `MODAL_SCREEN_OPTIONS`: full screen, or a centered dialog in a wide window. */
export function ModalScreen({
  title,
  onCancel = goBack,
  primaryAction,
  header,
  ...frameProps
}: ModalScreenProps): ReactElement {
  return (
    <ModalHost label={title} onSubmit={primaryAction?.disabled ? undefined : primaryAction?.onPress}>
      <DocumentTitle screenTitle={title} />
      <ModalFrame
        {...frameProps}
        header={header ?? <ModalHeader title={title} onCancel={onCancel} primaryAction={primaryAction} />}
      />
    </ModalHost>
  );
}

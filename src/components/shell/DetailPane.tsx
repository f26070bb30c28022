import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useI18n } from "../../hooks/useI18n";
import { useScreenKeys } from "../overlay/useScreenKeys";
import { BackBar } from "../ui/BackBar";
import { IconButton } from "../ui/IconButton";
import { ScreenFrame } from "../ui/ScreenFrame";

interface DetailPaneProps {
  /** Controls before the Close button. */
  actions?: ReactNode;
  /** A ScrollBody or VirtualList, then an optional FooterBar. */
  children?: ReactNode;
}

/** The frame of the detail pane. Escape and Android's Back button close it. */
export function DetailPane({ actions, children }: DetailPaneProps): ReactElement {
  const { t } = useI18n();
  const { closeIssue } = useAppNavigation();
  useScreenKeys({ onDismiss: closeIssue });

  const barActions = (
    <>
      {actions}
      <IconButton icon={X} label={t("common.close")} onPress={closeIssue} />
    </>
  );
  return <ScreenFrame header={<BackBar actions={barActions} />}>{children}</ScreenFrame>;
}

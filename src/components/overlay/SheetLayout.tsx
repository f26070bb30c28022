import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { useKeyboardHeight } from "../../platform/softKeyboard";
import { SCREEN_MARGIN, SPACING } from "../../theme/metrics";
import { Button } from "../ui/Button";
import { ContentColumn } from "../ui/ContentColumn";
import { BottomSheetFrame } from "./BottomSheetFrame";
import { DialogFrame } from "./DialogFrame";
import type { DialogAction } from "./dialogTypes";
import { OverlayLayer } from "./OverlayLayer";
import { SheetHeader, type SheetHeading } from "./SheetHeader";
import { SheetScrollView } from "./SheetScrollView";
import { useCloseOverlay } from "./useOverlay";

export interface SheetLayoutProps extends SheetHeading {
  /** Takes the full height and does not scroll, for content that has its own virtualized list. */
  isTall?: boolean;
  /** The first button of the footer. It does not close the sheet. */
  primaryAction?: DialogAction & { tone?: "primary" | "danger" };
  /** Further buttons, between the primary action and the cancel button. */
  footer?: ReactNode;
  /** Adds a last button that closes the sheet without asking. */
  cancelLabel?: string;
  /** Called when the user cancels or dismisses the sheet, but not when `useCloseOverlay` closes it. */
  onCancel?: () => void;
  /** Resolves to false to keep the sheet open. */
  confirmDismissal?: () => Promise<boolean>;
  /** False removes the close and cancel buttons and ignores every dismissal. */
  isDismissible?: boolean;
  children?: ReactNode;
}

export function SheetLayout({
  isTall = false,
  primaryAction,
  footer,
  cancelLabel,
  onCancel,
  confirmDismissal,
  isDismissible = true,
  children,
  ...heading
}: SheetLayoutProps): ReactElement {
  const { isWide, isLargeText, isExtraLargeText } = useLayout();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const closeOverlay = useCloseOverlay();
  const hasFooter = Boolean(primaryAction ?? cancelLabel ?? footer);
  const isFooterTooTall = isKeyboardVisible ? isLargeText : isExtraLargeText;
  const isFooterPinned = isTall || !isFooterTooTall;

  function cancelSheet(): void {
    closeOverlay();
    onCancel?.();
  }

  function dismissSheet(): void {
    if (!isDismissible) {
      return;
    }
    if (confirmDismissal) {
      void confirmDismissal().then((isConfirmed) => isConfirmed && cancelSheet());
    } else {
      cancelSheet();
    }
  }

  const hasCloseButton = isDismissible && cancelLabel === undefined && (isWide || isTall);
  const header = <SheetHeader {...heading} onClose={hasCloseButton ? dismissSheet : undefined} />;
  const buttons = hasFooter && (
    <View
      style={[styles.footer, isFooterPinned && styles.pinnedFooter, (isWide || isKeyboardVisible) && styles.footerRow]}
    >
      {primaryAction && (
        <Button
          label={primaryAction.label}
          variant={primaryAction.tone}
          disabled={primaryAction.disabled}
          onPress={() => primaryAction.onPress()}
        />
      )}
      {footer}
      {isDismissible && cancelLabel !== undefined && (
        <Button label={cancelLabel} variant="plain" onPress={cancelSheet} />
      )}
    </View>
  );
  const body = (
    <>
      {isTall ? (
        <View style={styles.tallContent}>
          <ContentColumn>{header}</ContentColumn>
          {children}
        </View>
      ) : (
        <SheetScrollView>
          {header}
          {children}
          {!isFooterPinned && buttons}
        </SheetScrollView>
      )}
      {isFooterPinned && buttons}
    </>
  );

  return (
    <OverlayLayer
      label={heading.title}
      isDimmed
      onDismiss={dismissSheet}
      onSubmit={primaryAction?.disabled ? undefined : primaryAction?.onPress}
    >
      {isWide ? (
        <DialogFrame isTall={isTall}>{body}</DialogFrame>
      ) : (
        <BottomSheetFrame
          isTall={isTall}
          staysOpenOnSwipe={!isDismissible || confirmDismissal !== undefined}
          onSwipeDown={dismissSheet}
        >
          {body}
        </BottomSheetFrame>
      )}
    </OverlayLayer>
  );
}

const styles = StyleSheet.create({
  tallContent: { flex: 1, gap: SPACING.md },
  footer: { gap: 10 },
  pinnedFooter: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  footerRow: { flexDirection: "row-reverse", flexWrap: "wrap" },
});

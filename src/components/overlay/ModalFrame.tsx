import { useContext, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { goBack } from "../../hooks/goBack";
import { useLayout } from "../../hooks/useLayout";
import { createStylesHook } from "../../hooks/useStyles";
import { KeyboardStickyView } from "../../platform/softKeyboard";
import { SCREEN_MARGIN, SPACING } from "../../theme/metrics";
import { KeyboardScrollView } from "../ui/KeyboardScrollView";
import { Backdrop } from "./Backdrop";
import { useDialogPadding } from "./DialogFrame";
import { OverlayStateContext } from "./overlayContexts";
import { createRaisedStyle } from "./raisedStyle";
import { useToastClearance } from "./useToast";

/** A dialog of this height is centered. Others have the same top, so that a new hint or error moves no field above it. */
const CENTERED_DIALOG_HEIGHT = 660;

export interface ModalFrameProps {
  header: ReactNode;
  /** Pinned below the content and above the keyboard. With extra large text, it and `header` scroll. */
  footer?: ReactNode;
  /** Takes the full height and neither scrolls nor pads, for content that has its own virtualized list. */
  isTall?: boolean;
  children: ReactNode;
}

function ModalFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isWide } = useLayout();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const handleLayout = useToastClearance(bottomInset);
  return (
    <KeyboardStickyView enabled={!isWide} offset={{ opened: bottomInset }}>
      <View style={styles.footer} onLayout={handleLayout}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** Both layouts have the same element tree, so a resize keeps the state of `children`. */
export function ModalFrame({ header, footer, isTall = false, children }: ModalFrameProps): ReactElement {
  const styles = useStyles();
  const { height, isWide, isExtraLargeText } = useLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const dialogPadding = useDialogPadding();
  // The footer is the only view of a focused modal screen that declares a clearance.
  const { toastClearance: footerHeight } = useContext(OverlayStateContext);
  const safeAreaPadding = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  const freeHeight = height - dialogPadding.paddingTop - dialogPadding.paddingBottom - CENTERED_DIALOG_HEIGHT;
  const paddingTop = dialogPadding.paddingTop + Math.max(freeHeight / 2, 0);
  const areBarsPinned = isTall || !isExtraLargeText;

  return (
    <View style={[styles.fill, isWide && [styles.centered, dialogPadding, { paddingTop }]]}>
      {isWide && <Backdrop isDimmed onPress={goBack} />}
      <View style={[styles.surface, isWide ? [styles.dialog, isTall && styles.tall] : [styles.fill, safeAreaPadding]]}>
        {areBarsPinned && header}
        {isTall ? (
          <View style={[styles.fill, isWide && styles.tallDialogContent]}>{children}</View>
        ) : (
          <KeyboardScrollView
            avoidsKeyboard={!isWide}
            footerHeight={footerHeight}
            contentContainerStyle={styles.content}
          >
            {!areBarsPinned && <View style={styles.scrollingHeader}>{header}</View>}
            {children}
            {!areBarsPinned && footer}
          </KeyboardScrollView>
        )}
        {areBarsPinned && footer ? <ModalFooter>{footer}</ModalFooter> : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, iconScale }) => ({
  fill: { flex: 1 },
  centered: { alignItems: "center" },
  surface: { backgroundColor: colors.background },
  dialog: {
    ...createRaisedStyle(colors),
    width: 580 * iconScale,
    maxWidth: "100%",
    maxHeight: "100%",
    padding: SPACING.xs,
  },
  tall: { height: 760 },
  // Reduces the list's margin for wide windows to that of the header.
  tallDialogContent: { marginHorizontal: SCREEN_MARGIN - SPACING.xxxl },
  content: { gap: SPACING.xl, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, paddingBottom: SPACING.xxl },
  scrollingHeader: { marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.md },
  footer: {
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
    backgroundColor: colors.background,
  },
}));

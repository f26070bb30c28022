import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { ReduceMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "../../hooks/useStyles";
import { useKeyboardHeight } from "../../platform/softKeyboard";
import { RADII, SPACING } from "../../theme/metrics";
import { useCurrentOverlay } from "./overlayContexts";
import { TRANSITION_EASING, useTransitionDuration } from "./transition";

const HANDLE_HEIGHT = 28;
const CLOSED_INDEX = -1;
/** Exceeds the distance at which a scroll view starts to scroll, so content that overflows takes the drag. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-16, 16];

interface BottomSheetFrameProps {
  isTall: boolean;
  /** Returns the sheet to its open position after a swipe, which then only calls `onSwipeDown`. */
  staysOpenOnSwipe: boolean;
  onSwipeDown: () => void;
  children: ReactNode;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

/** The keyboard's height is bottom padding here, so any `TextInput` works inside and the footer stays visible. */
export function BottomSheetFrame({
  isTall,
  staysOpenOnSwipe,
  onSwipeDown,
  children,
}: BottomSheetFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { isClosing, availableHeight } = useCurrentOverlay();
  const sheetRef = useRef<BottomSheet>(null);
  const duration = useTransitionDuration();
  const animationConfigs = useMemo(() => ({ duration, easing: TRANSITION_EASING }), [duration]);
  const maxHeight = availableHeight - insets.top - SPACING.xxl - HANDLE_HEIGHT;

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.forceClose();
    }
  }, [isClosing]);

  function handleAnimate(_fromIndex: number, toIndex: number): void {
    if (toIndex !== CLOSED_INDEX || isClosing) {
      return;
    }
    if (staysOpenOnSwipe) {
      sheetRef.current?.expand();
    }
    onSwipeDown();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={styles.sheet}
      animationConfigs={animationConfigs}
      // `animationConfigs` already follows Reduce Motion.
      overrideReduceMotion={ReduceMotion.Never}
      enablePanDownToClose
      enableContentPanningGesture={!isTall}
      activeOffsetY={DRAG_ACTIVATION_OFFSETS}
      overDragResistanceFactor={0}
      onAnimate={handleAnimate}
    >
      <BottomSheetView>
        <View
          style={{
            maxHeight,
            height: isTall ? maxHeight : undefined,
            paddingBottom: Math.max(insets.bottom, keyboardHeight),
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          {children}
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: { backgroundColor: colors.surface, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", paddingTop: 10 },
  indicator: { width: 36, height: 4, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
}));

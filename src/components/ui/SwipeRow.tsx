import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Platform, View } from "react-native";
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { ReduceMotion, type SharedValue } from "react-native-reanimated";

import { createStylesHook } from "../../hooks/useStyles";
import { playHaptic } from "../../platform/haptics";
import { SCREEN_MARGIN } from "../../theme/metrics";
import { DragClickFilter } from "./DragClickFilter";
import {
  SwipeActionButton,
  SwipeActionPanel,
  type SwipeAction,
  type SwipeActionPanelHandle,
  type SwipeSide,
} from "./SwipeActionPanel";

const BACK_GESTURE_WIDTH = 28;

/** The system's back gesture starts at the left edge on iOS, and at either edge on Android. */
const GESTURE_HIT_SLOP = { left: -BACK_GESTURE_WIDTH, right: Platform.OS === "android" ? -BACK_GESTURE_WIDTH : 0 };

/** The row must not jump on release, as it would under Reduce Motion or when a velocity overshoots the clamped spring. */
const SPRING_OPTIONS = { reduceMotion: ReduceMotion.Never, velocity: 0 };

/** A row that opens closes these, so that at most one row stays open. */
const openSwipeables = new Set<SwipeableMethods>();

interface SwipeRowProps {
  /** A recycled row starts closed when this changes. */
  recordId: string;
  /** Uncovered by a swipe to the right. */
  leadingAction?: SwipeAction;
  /** Uncovered by a swipe to the left. */
  trailingAction?: SwipeAction;
  children: ReactNode;
}

/** A partial swipe uncovers a button and a full swipe runs its action. The row extends over the screen margins. */
export function SwipeRow({ recordId, ...rowProps }: SwipeRowProps): ReactElement {
  return <SwipeRowInstance key={recordId} {...rowProps} />;
}

function SwipeRowInstance({ leadingAction, trailingAction, children }: Omit<SwipeRowProps, "recordId">): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const panelRef = useRef<SwipeActionPanelHandle>(null);
  const isFullSwipeRef = useRef(false);
  const [isDisplaced, setIsDisplaced] = useState(false);
  const [openSide, setOpenSide] = useState<SwipeSide | null>(null);
  const actionBySide = { leading: leadingAction, trailing: trailingAction };
  const openAction = openSide && actionBySide[openSide];

  useEffect(() => {
    const swipeable = swipeableRef.current;
    if (!openSide || !swipeable) {
      return;
    }
    openSwipeables.forEach((openSwipeable) => openSwipeable.close());
    openSwipeables.add(swipeable);
    return () => void openSwipeables.delete(swipeable);
  }, [openSide]);

  function runAction(side: SwipeSide): void {
    swipeableRef.current?.close();
    setOpenSide(null);
    actionBySide[side]?.onPress();
  }

  function handleFullSwipeChange(isFullSwipe: boolean): void {
    if (isFullSwipe && !isFullSwipeRef.current) {
      playHaptic("selection");
    }
    isFullSwipeRef.current = isFullSwipe;
  }

  function handleWillOpen(direction: SwipeDirection): void {
    const side = direction === SwipeDirection.RIGHT ? "leading" : "trailing";
    // The row can have sprung back by now. The direct read covers a release in the same frame as the crossing.
    if (isFullSwipeRef.current || panelRef.current?.isFullSwipe()) {
      runAction(side);
    } else {
      setOpenSide(side);
    }
  }

  function renderPanel(action: SwipeAction, translation: SharedValue<number>): ReactElement {
    return (
      <SwipeActionPanel
        ref={panelRef}
        action={action}
        isVisible={isDisplaced}
        translation={translation}
        onFullSwipeChange={handleFullSwipeChange}
      />
    );
  }

  return (
    <View style={styles.row}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        enabled={!!(leadingAction ?? trailingAction)}
        hitSlop={GESTURE_HIT_SLOP}
        animationOptions={SPRING_OPTIONS}
        renderLeftActions={(_progress, translation) => leadingAction && renderPanel(leadingAction, translation)}
        renderRightActions={(_progress, translation) => trailingAction && renderPanel(trailingAction, translation)}
        onSwipeableOpenStartDrag={() => setIsDisplaced(true)}
        onSwipeableWillOpen={handleWillOpen}
        onSwipeableCloseStartDrag={() => setOpenSide(null)}
        onSwipeableWillClose={() => setOpenSide(null)}
        onSwipeableClose={() => setIsDisplaced(false)}
      >
        <View style={[styles.content, openSide && styles.openContent]}>
          <DragClickFilter>{children}</DragClickFilter>
        </View>
      </ReanimatedSwipeable>
      {openAction && <SwipeActionButton action={openAction} side={openSide} onPress={() => runAction(openSide)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN, backgroundColor: colors.background },
  // A tap on an open row only closes it.
  openContent: { pointerEvents: "box-only" },
}));

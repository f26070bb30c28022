import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { Platform } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playHaptic } from "../../platform/haptics";
import { isFullSwipe, resolveSwipeRelease, type SwipeRelease, type SwipeSide } from "./swipeRelease";

const ACTIVATION_DISTANCE = 10;
const BACK_GESTURE_WIDTH = 28;
/** The row continues the finger's movement, and must not jump under Reduce Motion. */
const RELEASE_TIMING = { duration: 200, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };

/** The system's back gesture starts at the left edge on iOS, and at either edge on Android. */
const GESTURE_HIT_SLOP = { left: -BACK_GESTURE_WIDTH, right: Platform.OS === "android" ? -BACK_GESTURE_WIDTH : 0 };

/** A row that opens calls these, so that at most one row stays open. */
const openRowCloseCallbacks = new Set<() => void>();

interface SwipeGestureOptions {
  /** A change closes the row at once and ends its drag, because the list has recycled the row. */
  recordId: string;
  isEnabled: boolean;
  actionWidth: number;
  onFullSwipe: (side: SwipeSide) => void;
}

interface SwipeGesture {
  gesture: PanGesture;
  /** The row's horizontal translation, positive to the right. */
  offset: SharedValue<number>;
  /** True from the start of a drag until the row is back in position. */
  isDisplaced: boolean;
  openSide: SwipeSide | null;
  closeRow: () => void;
}

/** The drag and its release run on the UI thread, so a busy JavaScript thread cannot change their outcome. */
export function useSwipeGesture({ recordId, isEnabled, actionWidth, onFullSwipe }: SwipeGestureOptions): SwipeGesture {
  const offset = useSharedValue(0);
  /** The offset at the start of the latest drag. Null makes the row ignore the rest of that drag. */
  const startOffset = useSharedValue<number | null>(null);
  const [isDisplaced, setIsDisplaced] = useState(false);
  const [openSide, setOpenSide] = useState<SwipeSide | null>(null);

  function animateOffset(targetOffset: number): void {
    "worklet";
    offset.set(
      withTiming(targetOffset, RELEASE_TIMING, (isFinished) => {
        if (isFinished && targetOffset === 0) {
          scheduleOnRN(setIsDisplaced, false);
        }
      }),
    );
  }

  function closeRow(): void {
    setOpenSide(null);
    animateOffset(0);
  }

  function handleRelease({ side, outcome }: SwipeRelease): void {
    setOpenSide(outcome === "open" ? side : null);
    if (outcome === "runAction") {
      onFullSwipe(side);
    }
  }

  // The cleanup resets the row when `recordId` or `isEnabled` changes, and not on mount.
  useLayoutEffect(
    () => () => {
      startOffset.set(null);
      offset.set(0);
      setOpenSide(null);
      setIsDisplaced(false);
    },
    [recordId, isEnabled, offset, startOffset],
  );

  const closeOpenRow = useEffectEvent(closeRow);
  useEffect(() => {
    if (!openSide) {
      return;
    }
    const closeThisRow = (): void => closeOpenRow();
    openRowCloseCallbacks.forEach((closeOtherRow) => closeOtherRow());
    openRowCloseCallbacks.add(closeThisRow);
    return () => void openRowCloseCallbacks.delete(closeThisRow);
  }, [openSide]);

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .hitSlop(GESTURE_HIT_SLOP)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      cancelAnimation(offset);
      startOffset.set(offset.get());
      scheduleOnRN(setIsDisplaced, true);
    })
    .onUpdate(({ translationX }) => {
      const dragStartOffset = startOffset.get();
      if (dragStartOffset === null) {
        return;
      }
      const nextOffset = dragStartOffset + translationX;
      if (isFullSwipe(nextOffset) && !isFullSwipe(offset.get())) {
        scheduleOnRN(playHaptic, "selection");
      }
      offset.set(nextOffset);
    })
    .onEnd(({ velocityX }, isReleased) => {
      if (startOffset.get() === null) {
        return;
      }
      // A drag that the system cancels closes the row.
      const release = resolveSwipeRelease(isReleased ? offset.get() : 0, velocityX, actionWidth);
      animateOffset(release.outcome === "open" ? Math.sign(offset.get()) * actionWidth : 0);
      scheduleOnRN(handleRelease, release);
    });

  return { gesture, offset, isDisplaced, openSide, closeRow };
}

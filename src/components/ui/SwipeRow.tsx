import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { SCREEN_MARGIN } from "../../theme/metrics";
import { DragClickFilter } from "./DragClickFilter";
import { SwipeActionPanel, type SwipeAction } from "./SwipeActionPanel";
import type { SwipeSide } from "./swipeRelease";
import { useSwipeGesture } from "./useSwipeGesture";

const ACTION_WIDTH = 88;
const SWIPE_SIDES = ["leading", "trailing"] as const;

interface SwipeRowProps {
  /** A recycled row starts closed when this changes. */
  recordId: string;
  /** A swipe to the right uncovers `leading`, and one to the left `trailing`. With null, the row does not move. */
  actions: Record<SwipeSide, SwipeAction> | null;
  children: ReactNode;
}

/**
 * A partial swipe uncovers a button and a full swipe runs its action. The row extends over the screen margins.
 * Unlike gesture-handler's `ReanimatedSwipeable`, it mounts no panel while it is closed, and a list can recycle it.
 */
export function SwipeRow({ recordId, actions, children }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const actionWidth = ACTION_WIDTH * useTheme().iconScale;
  const { gesture, offset, isDisplaced, openSide, closeRow } = useSwipeGesture({
    recordId,
    isEnabled: actions !== null,
    actionWidth,
    onFullSwipe: (side) => actions?.[side].onPress(),
  });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.row}>
        {actions &&
          isDisplaced &&
          SWIPE_SIDES.map((side) => (
            <SwipeActionPanel
              key={side}
              action={actions[side]}
              side={side}
              width={actionWidth}
              rowOffset={offset}
              isOpen={side === openSide}
              onClose={closeRow}
            />
          ))}
        <Animated.View style={[styles.content, offsetStyle]}>
          <DragClickFilter>
            {children}
            {/* A tap on an open row only closes it. */}
            {openSide && (
              <Pressable
                accessible={false}
                aria-hidden
                tabIndex={-1}
                onPress={closeRow}
                style={StyleSheet.absoluteFill}
              />
            )}
          </DragClickFilter>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { marginHorizontal: -SCREEN_MARGIN, overflow: "hidden" },
  content: { paddingHorizontal: SCREEN_MARGIN, backgroundColor: colors.background },
}));

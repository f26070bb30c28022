import { useAnimatedReaction, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const FULL_SWIPE_DISTANCE = 190;

export function isFullSwipeTranslation(translationX: number): boolean {
  "worklet";
  return Math.abs(translationX) >= FULL_SWIPE_DISTANCE;
}

interface FullSwipeObserverProps {
  translation: SharedValue<number>;
  onChange: (isFullSwipe: boolean) => void;
}

/** Reports each crossing of the full swipe distance from the UI thread, in order with the swipeable's own callbacks. */
export function FullSwipeObserver({ translation, onChange }: FullSwipeObserverProps): null {
  useAnimatedReaction(
    () => isFullSwipeTranslation(translation.get()),
    (isFullSwipe, wasFullSwipe) => {
      if (isFullSwipe !== wasFullSwipe) {
        scheduleOnRN(onChange, isFullSwipe);
      }
    },
  );
  return null;
}

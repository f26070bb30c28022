import { act } from "@testing-library/react-native";
import { State, type PanGesture } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { advanceTime, finishAnimations } from "./interactions";
import type { TestElement } from "./layout";

const SWIPE_DISTANCES = { partial: 100, full: 300 };

/** Returns the pan gesture of the closest `GestureDetector` that contains `element`. */
export function findPanGesture(element: TestElement | null): PanGesture {
  if (element === null) {
    throw new Error("The element has no ancestor with a pan gesture.");
  }
  const { gesture } = element.props as { gesture?: PanGesture };
  return gesture?.handlerName === "PanGestureHandler" ? gesture : findPanGesture(element.parent);
}

async function dragElement(
  element: TestElement,
  translation: { translationX?: number; translationY?: number },
): Promise<void> {
  // A gesture is attached asynchronously after its view mounts.
  await advanceTime(0);
  act(() =>
    fireGestureHandler<PanGesture>(findPanGesture(element), [
      { state: State.BEGAN, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation },
    ]),
  );
  await finishAnimations();
}

/** Swipes the row that contains `element`. A full swipe runs the action; a partial one uncovers its button. */
export async function swipeRow(
  element: TestElement,
  direction: "left" | "right",
  extent: keyof typeof SWIPE_DISTANCES = "full",
): Promise<void> {
  await dragElement(element, { translationX: SWIPE_DISTANCES[extent] * (direction === "left" ? -1 : 1) });
}

/** Swipes down the bottom sheet that contains `element`. */
export async function swipeSheetDown(element: TestElement): Promise<void> {
  await dragElement(element, { translationY: 70 });
}

const FULL_SWIPE_DISTANCE = 190;
/** A release counts as if the row had kept its velocity for this long. */
const MOMENTUM_SECONDS = 0.05;

export type SwipeSide = "leading" | "trailing";

export interface SwipeRelease {
  side: SwipeSide;
  outcome: "runAction" | "open" | "close";
}

export function isFullSwipe(offset: number): boolean {
  "worklet";
  return Math.abs(offset) >= FULL_SWIPE_DISTANCE;
}

/** `offset` and `velocity` are positive to the right. Velocity can open or close a row, but never runs its action. */
export function resolveSwipeRelease(offset: number, velocity: number, actionWidth: number): SwipeRelease {
  "worklet";
  const side = offset > 0 ? "leading" : "trailing";
  if (isFullSwipe(offset)) {
    return { side, outcome: "runAction" };
  }
  const projectedDistance = Math.sign(offset) * (offset + velocity * MOMENTUM_SECONDS);
  return { side, outcome: projectedDistance > actionWidth / 2 ? "open" : "close" };
}

import { useRef, type ReactNode } from "react";

const MIN_DRAG_DISTANCE = 10;

/** Stops the click that a browser dispatches at the end of a horizontal mouse drag. */
export function DragClickFilter({ children }: { children: ReactNode }): ReactNode {
  const pointerRef = useRef({ startX: 0, hasDragged: false });
  return (
    <div
      style={{ display: "contents" }}
      onPointerDownCapture={({ clientX }) => {
        pointerRef.current = { startX: clientX, hasDragged: false };
      }}
      onPointerMoveCapture={({ clientX, buttons }) => {
        pointerRef.current.hasDragged ||=
          buttons > 0 && Math.abs(clientX - pointerRef.current.startX) >= MIN_DRAG_DISTANCE;
      }}
      onClickCapture={(event) => {
        // `detail` is 0 for a click from the keyboard.
        if (event.detail > 0 && pointerRef.current.hasDragged) {
          event.stopPropagation();
        }
      }}
    >
      {children}
    </div>
  );
}

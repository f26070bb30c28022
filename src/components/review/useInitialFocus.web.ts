import { useEffect, useRef, type RefObject } from "react";

/** Returns the ref of a text that takes the keyboard focus when it mounts, without becoming a Tab stop. */
export function useInitialFocus(): RefObject<HTMLElement | null> {
  const textRef = useRef<HTMLElement>(null);
  useEffect(() => {
    if (textRef.current) {
      textRef.current.tabIndex = -1;
      textRef.current.style.outline = "none";
      textRef.current.focus({ preventScroll: true });
    }
  }, []);
  return textRef;
}

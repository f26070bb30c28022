import type { ReactNode } from "react";

/** Renders only its children, because on iOS and Android a pan gesture cancels the press under it. */
export function DragClickFilter({ children }: { children: ReactNode }): ReactNode {
  return children;
}

import type { ReactElement, Ref } from "react";

export interface PagerHandle {
  showPage: (pageIndex: number) => void;
}

export interface PagerProps {
  /** The visible page. The others are hidden from screen readers and the keyboard. */
  pageIndex: number;
  /** Called after a swipe and after `showPage`. */
  onPageChange: (pageIndex: number) => void;
  children: ReactElement[];
  ref: Ref<PagerHandle>;
}

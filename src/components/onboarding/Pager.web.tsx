import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type CSSProperties, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useI18n } from "../../hooks/useI18n";
import { useTheme } from "../../hooks/useTheme";
import type { PagerProps } from "./pagerTypes";

const STEP_BY_KEY: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

const TRACK_STYLE: CSSProperties = {
  display: "flex",
  flex: 1,
  minHeight: 0,
  overflowX: "auto",
  overscrollBehaviorX: "contain",
  scrollSnapType: "x mandatory",
  scrollbarWidth: "none",
  outlineOffset: -2,
};
const PAGE_STYLE: CSSProperties = {
  display: "flex",
  flex: "0 0 100%",
  minWidth: 0,
  scrollSnapAlign: "start",
  scrollSnapStop: "always",
};

function getPageIndex(track: HTMLElement): number {
  return Math.round(track.scrollLeft / track.clientWidth);
}

/** react-native-pager-view has no web implementation. This one uses CSS scroll snap and adds the arrow keys. */
export function Pager({ pageIndex, onPageChange, children, ref }: PagerProps): ReactElement {
  const { t } = useI18n();
  const trackRef = useRef<HTMLDivElement>(null);
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  function showPage(index: number): void {
    const track = trackRef.current;
    track?.scrollTo({ left: index * track.clientWidth, behavior: isMotionReduced ? "instant" : "smooth" });
  }

  useImperativeHandle(ref, () => ({ showPage }));

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const step = STEP_BY_KEY[event.key];
    // With Alt or Cmd, an arrow key navigates the browser's history.
    if (step && isFocused && !event.altKey && !event.metaKey) {
      event.preventDefault();
      showPage(pageIndex + step);
    }
  });

  useEffect(() => {
    document.addEventListener("keydown", handleKeyDown);
    return () => document.removeEventListener("keydown", handleKeyDown);
  }, []);

  return (
    <div
      ref={trackRef}
      role="group"
      aria-label={t("onboarding.title")}
      tabIndex={0}
      // A covered screen has no width, from which no page index can be computed.
      onScroll={(event) => isFocused && onPageChange(getPageIndex(event.currentTarget))}
      style={{ ...TRACK_STYLE, outlineColor: colors.accentText }}
    >
      {children.map((page, index) => (
        <div key={page.key} aria-hidden={index !== pageIndex} inert={index !== pageIndex} style={PAGE_STYLE}>
          {page}
        </div>
      ))}
    </div>
  );
}

import { useEffect, useImperativeHandle, useRef, type ReactElement } from "react";
import { FlatList, View, type CellRendererProps, type LayoutChangeEvent } from "react-native";

import { useListProps, type VirtualListProps } from "./useListProps";

/** The height that stays mounted, in viewports. */
const WINDOW_SIZE = 4;
/** These two determine how many rows the first render has, before anything is measured. */
const ESTIMATED_ROW_HEIGHT = 68;
const ESTIMATED_HEADER_HEIGHT = 200;
const SCROLL_RETRY_DELAY_MS = 100;

/**
 * Reports its layout after every render, because a browser's `onLayout` fires when a row is resized but not when it
 * moves. FlatList mounts rows without limit while the end of its window is in a gap between two stale layouts.
 */
function ListCell<Item>({ onLayout, onFocusCapture, style, children }: CellRendererProps<Item>): ReactElement {
  const cellRef = useRef<View & HTMLElement>(null);

  function reportLayout(): void {
    const cell = cellRef.current;
    // In a hidden screen a row has no `offsetParent` and measures 0 × 0.
    if (cell?.offsetParent) {
      const layout = { x: cell.offsetLeft, y: cell.offsetTop, width: cell.offsetWidth, height: cell.offsetHeight };
      onLayout?.({ nativeEvent: { layout } } as LayoutChangeEvent);
    }
  }

  useEffect(reportLayout);

  return (
    <View ref={cellRef} {...{ onFocusCapture }} onLayout={reportLayout} style={style}>
      {children}
    </View>
  );
}

/** Uses FlatList because FlashList's recycling reorders the DOM, which breaks the Tab and screen reader order. */
export function VirtualList<Item>({ data, ref, ...contentProps }: VirtualListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const retryTimerRef = useRef<number>(undefined);
  const listProps = useListProps(contentProps);

  function scrollToIndex(index: number): void {
    window.clearTimeout(retryTimerRef.current);
    const rowCount = listRef.current?.props.data?.length ?? 0;
    if (index >= 0 && index < rowCount) {
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  }

  function scrollToOffset(offset: number): void {
    window.clearTimeout(retryTimerRef.current);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  useImperativeHandle(ref, () => ({ scrollToIndex, scrollToTop: () => scrollToOffset(0) }));

  return (
    <FlatList
      {...listProps}
      ref={listRef}
      data={data}
      windowSize={WINDOW_SIZE}
      initialNumToRender={Math.max(1, Math.ceil((window.innerHeight - ESTIMATED_HEADER_HEIGHT) / ESTIMATED_ROW_HEIGHT))}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      // FlatList knows the offset of measured rows only. Scrolling to an estimate makes it measure further rows.
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        scrollToOffset(index * averageItemLength);
        retryTimerRef.current = window.setTimeout(() => scrollToIndex(index), SCROLL_RETRY_DELAY_MS);
      }}
    />
  );
}

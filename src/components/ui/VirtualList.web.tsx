import { useImperativeHandle, useRef, type ReactElement } from "react";
import { FlatList } from "react-native";

import { useListProps, type VirtualListProps } from "./useListProps";

/** The height that stays mounted, in viewports. */
const WINDOW_SIZE = 5;
const INITIAL_ROW_COUNT = 20;
const SCROLL_RETRY_DELAY_MS = 100;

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
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      // FlatList knows the offset of measured rows only. Scrolling to an estimate makes it measure further rows.
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        scrollToOffset(index * averageItemLength);
        retryTimerRef.current = window.setTimeout(() => scrollToIndex(index), SCROLL_RETRY_DELAY_MS);
      }}
    />
  );
}

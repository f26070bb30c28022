import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useImperativeHandle, useLayoutEffect, useRef, useState, type ReactElement } from "react";
import { LayoutAnimation } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { KeyboardScrollView } from "./KeyboardScrollView";
import { useListProps, type VirtualListProps } from "./useListProps";

export type { VirtualListHandle } from "./useListProps";

/** Applies to every view of the next commit. Animating deletions would delay the removal of an editor that closes in it. */
const ROW_ANIMATION = { duration: 250, update: { type: "easeInEaseOut" } } as const;
/** A larger change, such as a new search result or an import, replaces the rows without an animation. */
const MAX_ANIMATED_ROW_COUNT = 10;

export function VirtualList<Item>({ data, getItemType, ref, ...contentProps }: VirtualListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const listProps = useListProps(contentProps);
  const isMotionReduced = useReducedMotion();
  const [renderedData, setRenderedData] = useState(data);

  // FlashList must be prepared before it renders the new data, so it receives `data` one synchronous render later.
  useLayoutEffect(() => {
    const list = listRef.current;
    if (list && data !== renderedData) {
      // This also suspends recycling for one render, so a press in progress cannot end on another item's row.
      list.prepareForLayoutAnimationRender();
      const changedRowCount = Math.abs(data.length - renderedData.length);
      if (!isMotionReduced && changedRowCount > 0 && changedRowCount <= MAX_ANIMATED_ROW_COUNT) {
        LayoutAnimation.configureNext(ROW_ANIMATION);
      }
      setRenderedData(data);
    }
  }, [data, renderedData, isMotionReduced]);

  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) =>
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced }),
    scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced }),
  }));

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={renderedData}
      getItemType={getItemType}
      renderScrollComponent={KeyboardScrollView}
      // By default FlashList keeps the first visible row in place, which hides a row added above it.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

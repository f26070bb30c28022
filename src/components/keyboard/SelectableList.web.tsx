import { useCallback, useImperativeHandle, useMemo, useRef, type ReactElement } from "react";

import { VirtualList, type VirtualListHandle } from "../ui/VirtualList";
import { ListSelectionProvider } from "./ListSelectionProvider.web";
import type { SelectableListProps } from "./selectableListTypes";
import { SelectableRow } from "./SelectableRow.web";

/** A list whose rows the keyboard can select. Each selectable row must call `useRowShortcuts`. */
export function SelectableList<Item>({
  isSelectable,
  renderItem,
  ref,
  ...listProps
}: SelectableListProps<Item>): ReactElement {
  const { data, keyExtractor } = listProps;
  const listRef = useRef<VirtualListHandle>(null);
  const rowKeys = useMemo(
    () => (isSelectable ? data.filter(isSelectable) : data).map(keyExtractor),
    [data, isSelectable, keyExtractor],
  );
  const renderRow = useCallback<typeof renderItem>(
    (info) =>
      (isSelectable?.(info.item) ?? true) ? (
        <SelectableRow rowKey={keyExtractor(info.item)}>{renderItem(info)}</SelectableRow>
      ) : (
        renderItem(info)
      ),
    [isSelectable, keyExtractor, renderItem],
  );

  const scrollToIndex = (index: number): void => listRef.current?.scrollToIndex(index);
  const scrollToTop = (): void => listRef.current?.scrollToTop();
  const scrollToRow = (rowKey: string): void => scrollToIndex(data.findIndex((item) => keyExtractor(item) === rowKey));
  useImperativeHandle(ref, () => ({ scrollToIndex, scrollToTop }));

  return (
    <ListSelectionProvider rowKeys={rowKeys} scrollToRow={scrollToRow} scrollToTop={scrollToTop}>
      <VirtualList {...listProps} ref={listRef} renderItem={renderRow} />
    </ListSelectionProvider>
  );
}

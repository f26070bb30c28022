import { useCallback, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, type ViewStyle } from "react-native";

import { FLOATING_BUTTON_CLEARANCE } from "../../theme/metrics";
import { ContentColumn } from "./ContentColumn";

export interface VirtualListHandle {
  /** Centers the row at `index` in the viewport. */
  scrollToIndex: (index: number) => void;
  scrollToTop: () => void;
}

interface ItemInfo<Item> {
  item: Item;
  index: number;
}

export interface VirtualListProps<Item> {
  data: readonly Item[];
  renderItem: (info: ItemInfo<Item>) => ReactNode;
  keyExtractor: (item: Item) => string;
  /** A row is recycled only for an item of the same type. */
  getItemType?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  /** Fills the height between `header` and `footer` while `data` is empty. */
  empty?: ReactNode;
  ref?: Ref<VirtualListHandle>;
}

interface SharedListProps<Item> {
  renderItem: (info: ItemInfo<Item>) => ReactElement;
  keyExtractor: (item: Item) => string;
  ListHeaderComponent: ReactElement;
  ListFooterComponent: ReactElement;
  ListEmptyComponent: ReactElement | null;
  contentContainerStyle: ViewStyle;
}

/** Returns the props that FlashList and FlatList share, with each part in the content column. */
export function useListProps<Item>({
  renderItem,
  keyExtractor,
  header,
  footer,
  empty,
}: Omit<VirtualListProps<Item>, "data" | "ref">): SharedListProps<Item> {
  const renderItemInColumn = useCallback(
    (info: ItemInfo<Item>) => <ContentColumn>{renderItem(info)}</ContentColumn>,
    [renderItem],
  );
  return {
    renderItem: renderItemInColumn,
    keyExtractor,
    ListHeaderComponent: <ContentColumn>{header}</ContentColumn>,
    ListFooterComponent: <ContentColumn>{footer}</ContentColumn>,
    ListEmptyComponent: empty ? <ContentColumn style={styles.empty}>{empty}</ContentColumn> : null,
    contentContainerStyle: styles.content,
  };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  empty: { flexGrow: 1 },
});

import type { VirtualListProps } from "../ui/useListProps";

export interface SelectableListProps<Item> extends VirtualListProps<Item> {
  /** False for an item that the arrow keys skip, such as a heading. It and `keyExtractor` must be stable. */
  isSelectable?: (item: Item) => boolean;
}

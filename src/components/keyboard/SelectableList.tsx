import type { ReactElement } from "react";

import { VirtualList } from "../ui/VirtualList";
import type { SelectableListProps } from "./selectableListTypes";

/** A list whose rows the keyboard can select. On iOS and Android the system moves the focus itself. */
export function SelectableList<Item>(props: SelectableListProps<Item>): ReactElement {
  return <VirtualList {...props} />;
}

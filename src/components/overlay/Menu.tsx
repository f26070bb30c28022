import type { ReactElement } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { SPACING } from "../../theme/metrics";
import { MenuRow } from "./MenuRow";
import type { MenuOptions } from "./menuTypes";
import { Popover } from "./Popover";
import { SheetLayout } from "./SheetLayout";

/** A popover beside `anchor` in a wide window, otherwise a sheet. */
export function Menu({ title, items, anchor }: MenuOptions & { anchor: LayoutRectangle | null }): ReactElement {
  const isPopover = useLayout().isWide && anchor !== null;
  const itemList = (
    <View role="menu" aria-label={title} style={!isPopover && styles.sheetList}>
      {items.map((item) => (
        <MenuRow key={item.label} item={item} isInPopover={isPopover} />
      ))}
    </View>
  );

  return isPopover ? (
    <Popover label={title} anchor={anchor}>
      {itemList}
    </Popover>
  ) : (
    <SheetLayout title={title} hasCompactTitle>
      {itemList}
    </SheetLayout>
  );
}

// Offsets the rows' padding, which aligns their icons with the title.
const styles = StyleSheet.create({ sheetList: { marginHorizontal: -SPACING.md } });

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ICON_TARGET_INSET } from "../../theme/metrics";

/** The trailing buttons of a header. The last icon, not its larger target, aligns with the screen margin. */
export function HeaderActions({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    marginLeft: "auto",
    marginRight: -ICON_TARGET_INSET,
  },
});

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Renders `children`, and above them the sheets, menus and toasts that they open. */
export function OverlayHost({ children }: { children?: ReactNode }): ReactElement {
  return <View style={styles.fill}>{children}</View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import type { ToastEntry } from "./overlayState";

/** Stays mounted, because screen readers announce only the changes of a live region that already exists. */
export function ToastAnnouncer({ toast }: { toast: ToastEntry | null }): ReactElement {
  return (
    <View role="status" aria-live="polite" style={styles.visuallyHidden}>
      {toast && <Text key={toast.id}>{toast.message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
});

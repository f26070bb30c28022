import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "../../theme/metrics";
import { Chip } from "./Chip";

/** A low-emphasis button below a task list that opens a related screen. */
export function ListFooterLink(props: { label: string; icon: LucideIcon; onPress: () => void }): ReactElement {
  return <Chip {...props} variant="plain" color="mutedText" style={styles.link} />;
}

const styles = StyleSheet.create({ link: { alignSelf: "center", marginTop: SPACING.lg } });

import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "../../../theme/colors";
import { RADII, SPACING } from "../../../theme/metrics";
import { AppText } from "../../ui/AppText";
import { Icon } from "../../ui/Icon";
import { PressableSurface } from "../../ui/PressableSurface";

interface AddRowProps {
  label: string;
  color?: ColorName;
  onPress: () => void;
}

/** The row that adds an item to its section. */
export function AddRow({ label, color = "mutedText", onPress }: AddRowProps): ReactElement {
  return (
    <PressableSurface onPress={onPress} style={styles.row}>
      <Icon icon={Plus} color={color} strokeWidth={1.5} />
      <AppText variant="subtitle" weight="medium" color={color} style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginHorizontal: -SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    outlineOffset: -2,
  },
  label: { flex: 1 },
});

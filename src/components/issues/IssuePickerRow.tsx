import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { RADII, SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { FocusStar } from "../ui/FocusStar";
import { Icon } from "../ui/Icon";
import { LeverageBadge } from "../ui/LeverageBadge";
import { PressableSurface } from "../ui/PressableSurface";

interface IssuePickerRowProps {
  label: string;
  depth?: number;
  leverage?: number;
  isInFocus?: boolean;
  isSelected: boolean;
  /** Disables the row, and is shown below its label. */
  disabledReason?: string;
  onPress: () => void;
}

export function IssuePickerRow({
  label,
  depth = 0,
  leverage,
  isInFocus = false,
  isSelected,
  disabledReason,
  onPress,
}: IssuePickerRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isDisabled = disabledReason !== undefined;
  return (
    <PressableSurface
      aria-label={label}
      // ARIA does not allow `aria-selected` on a button, and react-native-web ignores `accessibilityState`.
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      accessibilityHint={disabledReason}
      disabled={isDisabled}
      feedback={isSelected ? "dim" : "highlight"}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow, { paddingLeft: SPACING.md + depth * SPACING.xl }]}
    >
      <View style={styles.text}>
        <AppText weight={depth === 0 ? "medium" : "regular"} color={isDisabled ? "mutedText" : "text"}>
          {label}
        </AppText>
        {isDisabled && (
          <AppText variant="caption" color="mutedText">
            {disabledReason}
          </AppText>
        )}
      </View>
      {isSelected && <Icon icon={Check} size={20} color="accentText" strokeWidth={2.25} />}
      {isInFocus && <FocusStar size={16} />}
      {leverage !== undefined && !isLargeText && !isDisabled && <LeverageBadge leverage={leverage} />}
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: 48,
    marginHorizontal: -SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
    outlineOffset: -2,
    // A disabled row is gray instead of translucent, so that its reason stays readable.
    opacity: 1,
  },
  selectedRow: { backgroundColor: colors.accentBackground },
  text: { flex: 1 },
}));

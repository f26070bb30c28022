import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { RADII, SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { PressableSurface } from "./PressableSurface";
import { TAB_LIST_PROPS } from "./tabListProps";

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View {...TAB_LIST_PROPS} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            feedback="dim"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText variant="subtitle" weight="medium" color={isSelected ? "text" : "mutedText"} align="center">
                {option.label}
              </AppText>
            </View>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, scheme, isLargeText }) => ({
  track: {
    flexDirection: isLargeText ? "column" : "row",
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.separator,
    backgroundColor: colors.navigationBackground,
  },
  target: { flex: isLargeText ? undefined : 1, padding: SEGMENT_INSET, borderRadius: RADII.control },
  segment: { flexGrow: 1, justifyContent: "center", padding: SPACING.sm, borderRadius: RADII.control - SEGMENT_INSET },
  selectedSegment: { backgroundColor: scheme === "dark" ? colors.controlBackground : colors.surface },
}));

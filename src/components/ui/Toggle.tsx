import type { ReactElement } from "react";
import { Switch } from "react-native";

import { useTheme } from "../../hooks/useTheme";

export interface ToggleProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Switch
      accessible
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.controlBorder, true: colors.accent }}
      ios_backgroundColor={colors.controlBorder}
      thumbColor={colors.switchThumb}
    />
  );
}

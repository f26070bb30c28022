import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { useMenu } from "../overlay/useMenu";
import { GroupedRow } from "../ui/GroupedRow";

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  label: string;
  options: readonly Value[];
  value: Value;
  formatOption: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** A row that shows its value and opens a single-choice menu. */
export function ChoiceRow<Value>({
  icon,
  label,
  options,
  value,
  formatOption,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const { openMenu } = useMenu();
  const items = options.map((option) => ({
    label: formatOption(option),
    isSelected: option === value,
    onSelect: () => onChange(option),
  }));

  return (
    <GroupedRow
      icon={icon}
      label={label}
      value={formatOption(value)}
      onPress={(event) => openMenu({ title: label, items }, event)}
    />
  );
}

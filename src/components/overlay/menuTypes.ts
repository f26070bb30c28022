import type { LucideIcon } from "lucide-react-native";

export interface MenuItem {
  /** Unique within its menu. */
  label: string;
  onSelect: () => void;
  icon?: LucideIcon;
  tone?: "danger";
  /** Set it, to true or false, on every item of a single-choice menu. */
  isSelected?: boolean;
  /** The keys that run the same action, shown in a popover only. */
  shortcutHint?: string;
  /** Disables the item, and is shown below its label. */
  disabledReason?: string;
}

export interface MenuOptions {
  /** The heading of the sheet, and the accessible name of the menu. */
  title: string;
  items: MenuItem[];
}

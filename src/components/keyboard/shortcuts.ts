export interface KeyBinding {
  /** A `KeyboardEvent.key` value. Letters are lowercase. */
  key: string;
  /** "primary" is Command on Apple's systems and Ctrl on the others. */
  modifier?: "primary" | "alt";
  worksInTextField?: boolean;
  /** A browser tab never receives the combination. The installed app does. */
  isReservedByBrowser?: boolean;
}

export const SHORTCUT_GROUPS = ["global", "list", "dialog"] as const;

interface Shortcut {
  name: string;
  group: (typeof SHORTCUT_GROUPS)[number];
  /** A key of the `desktop.shortcuts` strings. Shortcuts with the same label share a line of the shortcut list. */
  label: string;
  /** The first available binding is the hint. */
  bindings: readonly KeyBinding[];
}

function bindPrimary(key: string): KeyBinding {
  return { key, modifier: "primary", worksInTextField: true };
}

/** The source of the key handling, the shortcut list and the hints. */
export const SHORTCUTS = [
  { name: "go", group: "global", label: "go", bindings: [bindPrimary("1"), { key: "1" }] },
  { name: "issues", group: "global", label: "issues", bindings: [bindPrimary("2"), { key: "2" }] },
  { name: "inbox", group: "global", label: "inbox", bindings: [bindPrimary("3"), { key: "3" }] },
  { name: "review", group: "global", label: "review", bindings: [bindPrimary("4"), { key: "4" }] },
  {
    name: "quickAdd",
    group: "global",
    label: "quickAdd",
    bindings: [{ ...bindPrimary("n"), isReservedByBrowser: true }, { key: "n" }],
  },
  { name: "search", group: "global", label: "search", bindings: [bindPrimary("k")] },
  { name: "undo", group: "global", label: "undo", bindings: [{ key: "z", modifier: "primary" }] },
  { name: "showShortcuts", group: "global", label: "showShortcuts", bindings: [{ key: "?" }] },
  { name: "selectPrevious", group: "list", label: "select", bindings: [{ key: "ArrowUp" }] },
  { name: "selectNext", group: "list", label: "select", bindings: [{ key: "ArrowDown", worksInTextField: true }] },
  { name: "collapse", group: "list", label: "collapse", bindings: [{ key: "ArrowLeft" }] },
  { name: "expand", group: "list", label: "collapse", bindings: [{ key: "ArrowRight" }] },
  { name: "open", group: "list", label: "open", bindings: [{ key: "Enter" }] },
  { name: "toggleDone", group: "list", label: "toggleDone", bindings: [{ key: " " }] },
  { name: "toggleToday", group: "list", label: "toggleToday", bindings: [{ key: "t" }] },
  { name: "drop", group: "list", label: "drop", bindings: [{ key: "Backspace" }, { key: "Delete" }] },
  { name: "moveUp", group: "list", label: "move", bindings: [{ key: "ArrowUp", modifier: "alt" }] },
  { name: "moveDown", group: "list", label: "move", bindings: [{ key: "ArrowDown", modifier: "alt" }] },
  { name: "submit", group: "dialog", label: "submit", bindings: [bindPrimary("Enter")] },
  { name: "dismiss", group: "dialog", label: "dismiss", bindings: [{ key: "Escape", worksInTextField: true }] },
] as const satisfies readonly Shortcut[];

export type ShortcutName = (typeof SHORTCUTS)[number]["name"];

/** A missing or null entry leaves the key to the browser. */
export type ShortcutActions = Partial<Record<ShortcutName, (() => void) | null>>;

/** True for an unmodified letter, digit or symbol, which dictation or a stray key press can trigger. */
export function isSingleKeyBinding({ key, modifier }: KeyBinding): boolean {
  return modifier === undefined && /^\S$/.test(key);
}

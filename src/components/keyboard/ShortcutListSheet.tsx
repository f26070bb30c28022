import type { ReactElement } from "react";
import { View } from "react-native";

import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { getKeyboardEnvironment } from "../../platform/keyboard";
import { RADII, SPACING } from "../../theme/metrics";
import { Sheet } from "../overlay/Sheet";
import { AppText } from "../ui/AppText";
import { formatBinding } from "./shortcutHints";
import { isSingleKeyBinding, SHORTCUT_GROUPS, SHORTCUTS, type KeyBinding } from "./shortcuts";

type Shortcut = (typeof SHORTCUTS)[number];

const getBindings = (shortcut: Shortcut): readonly KeyBinding[] => shortcut.bindings;

function listLabels(group: Shortcut["group"]): Shortcut["label"][] {
  return [...new Set(SHORTCUTS.filter((shortcut) => shortcut.group === group).map(({ label }) => label))];
}

function ShortcutLine({ label }: Pick<Shortcut, "label">): ReactElement | null {
  const { t } = useI18n();
  const styles = useStyles();
  const areSingleKeysEnabled = useAppSelector((state) => state.settings.singleKeyShortcutsEnabled);
  const { hasCommandKey } = getKeyboardEnvironment();
  const bindings = SHORTCUTS.filter((shortcut) => shortcut.label === label)
    .flatMap(getBindings)
    .filter((binding) => areSingleKeysEnabled || !isSingleKeyBinding(binding));
  if (bindings.length === 0) {
    return null;
  }
  return (
    <View role="listitem" style={styles.line}>
      <AppText variant="subtitle" style={styles.label}>
        {t(`desktop.shortcuts.${label}`)}
      </AppText>
      {bindings.map((binding, index) => (
        <AppText key={index} variant="label" color="secondaryText" align="center" style={styles.key}>
          {formatBinding(binding, hasCommandKey)}
        </AppText>
      ))}
    </View>
  );
}

export function ShortcutListSheet(): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { hasCommandKey, isBrowserTab } = getKeyboardEnvironment();
  const reservedKeys = SHORTCUTS.flatMap(getBindings)
    .filter((binding) => binding.isReservedByBrowser)
    .map((binding) => formatBinding(binding, hasCommandKey));

  return (
    <Sheet title={t("desktop.shortcutList")}>
      {/* The content has no control, so it takes the focus itself to let the arrow keys scroll it. */}
      <View tabIndex={0} style={styles.groups}>
        {SHORTCUT_GROUPS.map((group) => (
          <View key={group}>
            <AppText variant="label" color="mutedText" headingLevel={3} style={styles.heading}>
              {t(`desktop.groups.${group}`)}
            </AppText>
            <View role="list">
              {listLabels(group).map((label) => (
                <ShortcutLine key={label} label={label} />
              ))}
            </View>
          </View>
        ))}
        {isBrowserTab && (
          <AppText variant="caption" color="mutedText">
            {t("desktop.browserTabNote", { keys: reservedKeys.join(", ") })}
          </AppText>
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  groups: { gap: SPACING.md, outlineColor: colors.accentText, outlineOffset: SPACING.xs },
  heading: { paddingBottom: 6, marginBottom: SPACING.xs, borderBottomWidth: 1, borderColor: colors.separator },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6, paddingVertical: 3 },
  label: { flexGrow: 1, flexShrink: 1 },
  key: {
    minWidth: SPACING.xxl,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADII.badge,
    backgroundColor: colors.controlBackground,
  },
}));
